import { articles } from '@/i18n/en/articles';
import { auth } from '@/i18n/en/auth';
import { blocks } from '@/i18n/en/blocks';
import { brands } from '@/i18n/en/brands';
import { chat } from '@/i18n/en/chat';
import { collabs } from '@/i18n/en/collabs';
import { common } from '@/i18n/en/common';
import { discover } from '@/i18n/en/discover';
import { events } from '@/i18n/en/events';
import { feed } from '@/i18n/en/feed';
import { follows } from '@/i18n/en/follows';
import { forms } from '@/i18n/en/forms';
import { legal } from '@/i18n/en/legal';
import { likes } from '@/i18n/en/likes';
import { market } from '@/i18n/en/market';
import { moderation } from '@/i18n/en/moderation';
import { moderator } from '@/i18n/en/moderator';
import { notifications } from '@/i18n/en/notifications';
import { photos } from '@/i18n/en/photos';
import { picks } from '@/i18n/en/picks';
import { posts } from '@/i18n/en/posts';
import { privacy } from '@/i18n/en/privacy';
import { profile } from '@/i18n/en/profile';
import { reviews } from '@/i18n/en/reviews';
import { search } from '@/i18n/en/search';
import { settings } from '@/i18n/en/settings';
import { shell } from '@/i18n/en/shell';
import { studio } from '@/i18n/en/studio';
import { trades } from '@/i18n/en/trades';

export const en = {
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
