import type { Translation } from '@/i18n/types';

export const profile: Translation<'profile'> = {};
