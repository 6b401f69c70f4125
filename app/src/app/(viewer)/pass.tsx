export { PassScreen as default } from '@/features/billing/pass-screen';
