export { ClipScreen as default } from '@/features/watch/clip-screen';
