export { EpisodeScreen as default } from '@/features/editor-catalog/episode/episode-screen';
