import type { Translation } from '@/i18n/types';

export const feed: Translation<'feed'> = {};
