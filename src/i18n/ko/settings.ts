import type { Translation } from '@/i18n/types';

export const settings: Translation<'settings'> = {};
