export { SeeAllScreen as default } from '@/features/see-all/see-all-screen';
