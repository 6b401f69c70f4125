export { TitleScreen as default } from '@/features/editor-catalog/title/title-screen';
