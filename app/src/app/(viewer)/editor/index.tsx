export { TitlesScreen as default } from '@/features/editor-catalog/list/titles-screen';
