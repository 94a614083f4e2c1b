import type { Translation } from '@/i18n/types';

export const auth: Translation<'auth'> = {};
