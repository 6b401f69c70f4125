export { BuyScreen as default } from '@/features/billing/buy-screen';
