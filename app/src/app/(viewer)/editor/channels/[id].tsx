export { ChannelScreen as default } from '@/features/editor-channels/channel-screen';
