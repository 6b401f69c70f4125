export { TitleScreen as default } from '@/features/title/title-screen';
