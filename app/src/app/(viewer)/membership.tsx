export { MembershipScreen as default } from '@/features/billing/membership-screen';
