import type { Translation } from '@/i18n/types';

export const photos: Translation<'photos'> = {};
