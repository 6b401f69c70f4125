export { TrailerScreen as default } from '@/features/watch/trailer-screen';
