export { RedeemScreen as default } from '@/features/studio/claims/RedeemScreen';
