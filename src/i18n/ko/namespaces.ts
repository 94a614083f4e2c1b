import { articles } from '@/i18n/ko/articles';
import { auth } from '@/i18n/ko/auth';
import { blocks } from '@/i18n/ko/blocks';
import { brands } from '@/i18n/ko/brands';
import { chat } from '@/i18n/ko/chat';
import { collabs } from '@/i18n/ko/collabs';
import { common } from '@/i18n/ko/common';
import { discover } from '@/i18n/ko/discover';
import { events } from '@/i18n/ko/events';
import { feed } from '@/i18n/ko/feed';
import { follows } from '@/i18n/ko/follows';
import { forms } from '@/i18n/ko/forms';
import { legal } from '@/i18n/ko/legal';
import { likes } from '@/i18n/ko/likes';
import { market } from '@/i18n/ko/market';
import { moderation } from '@/i18n/ko/moderation';
import { moderator } from '@/i18n/ko/moderator';
import { notifications } from '@/i18n/ko/notifications';
import { photos } from '@/i18n/ko/photos';
import { picks } from '@/i18n/ko/picks';
import { posts } from '@/i18n/ko/posts';
import { privacy } from '@/i18n/ko/privacy';
import { profile } from '@/i18n/ko/profile';
import { reviews } from '@/i18n/ko/reviews';
import { search } from '@/i18n/ko/search';
import { settings } from '@/i18n/ko/settings';
import { shell } from '@/i18n/ko/shell';
import { studio } from '@/i18n/ko/studio';
import { trades } from '@/i18n/ko/trades';
import type { Translations } from '@/i18n/types';

export const ko: Translations = {
  articles,
  auth,
  blocks,
  brands,
  chat,
  collabs,
  common,
  discover,
  events,
  feed,
  follows,
  forms,
  legal,
  likes,
  market,
  moderation,
  moderator,
  notifications,
  photos,
  picks,
  posts,
  privacy,
  profile,
  reviews,
  search,
  settings,
  shell,
  studio,
  trades,
};
