export { LegalDocumentScreen as default } from '@/features/legal/LegalDocumentScreen';
