import type { Translation } from '@/i18n/types';

export const studio: Translation<'studio'> = {};
