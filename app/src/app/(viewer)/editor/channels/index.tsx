export { ChannelsScreen as default } from '@/features/editor-channels/channels-screen';
