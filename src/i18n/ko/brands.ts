import type { Translation } from '@/i18n/types';

export const brands: Translation<'brands'> = {};
