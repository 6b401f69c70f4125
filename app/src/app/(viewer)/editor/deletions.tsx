export { DeletionsScreen as default } from '@/features/editor-deletions/deletions-screen';
