export { ModerationScreen as default } from '@/features/editor-moderation/moderation-screen';
