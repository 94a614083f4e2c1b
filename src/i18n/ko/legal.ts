import type { Translation } from '@/i18n/types';

export const legal: Translation<'legal'> = {
  terms: '이용약관',
  privacy: '개인정보 처리방침',
};
