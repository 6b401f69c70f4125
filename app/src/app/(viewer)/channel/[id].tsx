export { LivePlayerScreen as default } from '@/features/live-player/live-player-screen';
