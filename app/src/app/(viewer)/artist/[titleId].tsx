export { ArtistScreen as default } from '@/features/watch/artist-screen';
