export { PlanEditorScreen as default } from '@/features/billing/plan-editor-screen';
