import type { Translation } from '@/i18n/types';

export const legal: Translation<'legal'> = {};
