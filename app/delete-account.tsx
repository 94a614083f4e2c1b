export { DeleteAccountScreen as default } from '@/features/privacy/DeleteAccountScreen';
