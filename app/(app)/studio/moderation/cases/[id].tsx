export { CaseScreen as default } from '@/features/studio/moderation/case/CaseScreen';
