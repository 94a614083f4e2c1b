import type { Translation } from '@/i18n/types';

export const collabs: Translation<'collabs'> = {};
