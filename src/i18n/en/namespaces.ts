import { auth } from '@/i18n/en/auth';
import { brands } from '@/i18n/en/brands';
import { collabs } from '@/i18n/en/collabs';
import { common } from '@/i18n/en/common';
import { feed } from '@/i18n/en/feed';
import { forms } from '@/i18n/en/forms';
import { legal } from '@/i18n/en/legal';
import { notifications } from '@/i18n/en/notifications';
import { photos } from '@/i18n/en/photos';
import { profile } from '@/i18n/en/profile';
import { settings } from '@/i18n/en/settings';
import { shell } from '@/i18n/en/shell';
import { studio } from '@/i18n/en/studio';

export const en = {
  auth,
  brands,
  collabs,
  common,
  feed,
  forms,
  legal,
  notifications,
  photos,
  profile,
  settings,
  shell,
  studio,
};
