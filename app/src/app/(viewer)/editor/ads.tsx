export { AdsScreen as default } from '@/features/editor-ads/ads-screen';
