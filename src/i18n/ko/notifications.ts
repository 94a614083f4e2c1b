import type { Translation } from '@/i18n/types';

export const notifications: Translation<'notifications'> = {};
