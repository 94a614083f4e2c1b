export { TermsScreen as default } from '@/features/studio/moderation/terms/TermsScreen';
