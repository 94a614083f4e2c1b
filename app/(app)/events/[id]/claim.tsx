export { ClaimScreen as default } from '@/features/events/claim/ClaimScreen';
