export { ClaimsScreen as default } from '@/features/studio/claims/ClaimsScreen';
