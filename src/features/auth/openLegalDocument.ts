import { router } from 'expo-router';

import type { LegalDocumentName } from '@/api/generated/types.gen';

export function openLegalDocument(name: LegalDocumentName): void {
  router.navigate(`/legal/${name}`);
}
