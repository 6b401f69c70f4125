export { MyScreen as default } from '@/features/my/my-screen';
