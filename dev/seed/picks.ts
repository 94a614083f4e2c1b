import {
  createPicksSection,
  listManagedPicksSections,
  reorderPicksSections,
} from '@/api/generated/sdk.gen';
import type { NewPicksItem, NewPicksSection } from '@/api/generated/types.gen';

import { runPeriodicTask } from '../stack/jobs';
import { uploadArtwork } from '../stack/users';
import type { SeedContext } from './context';
import collabs from './data/collabs.json';
import { getKoreaTime } from './times';

const sectionTitles = ['Banners', 'Sneakers', 'Discount deals', 'Rising', 'Outerwear', 'Headwear'];

const banners = [
  {
    artwork: 'dancheong-edit',
    title: 'Seoul motifs',
    subtitle: 'Five colors, one winter',
    type: 'article',
    key: 'dancheong',
  },
  {
    artwork: 'sneaker-week',
    title: 'Sneaker week',
    subtitle: 'The Celadon Court raffle is open',
    type: 'event',
    key: 'celadon-court',
  },
  {
    artwork: 'tiger-drop',
    title: 'Tiger season',
    subtitle: 'Soft Hours × Pixel Tiger, out now',
    type: 'collab',
    key: 'tiger-hoodie',
  },
  {
    artwork: 'ink-season',
    title: '수묵의 계절',
    subtitle: '북한산 능선을 담은 패딩',
    type: 'collab',
    key: 'ridge-line-puffer',
  },
];

const categorySections = [
  {
    title: 'Sneakers',
    titleKo: '스니커즈',
    collabKeys: [
      'tiger-high',
      'celadon-court',
      'moon-runner',
      'patchwork-runner',
      'ink-high',
      'summit-trail',
    ],
  },
  {
    title: 'Outerwear',
    titleKo: '아우터',
    collabKeys: ['dancheong-varsity', 'violet-puffer', 'ridge-line-puffer', 'ink-chore-jacket'],
  },
  {
    title: 'Headwear',
    titleKo: '모자',
    active: false,
    collabKeys: ['tiger-beanie', 'dancheong-cap', 'selvedge-bucket'],
  },
];

const discounts = [
  { key: 'moon-knit', discountPct: 30, endDayOffset: 5 },
  { key: 'patchwork-tote', discountPct: 20 },
  { key: 'ink-tee', discountPct: 15 },
  { key: 'double-knee-pants', discountPct: 25, endDayOffset: 9 },
  { key: 'patchwork-hoodie', discountPct: 10 },
  { key: 'selvedge-bucket', discountPct: 40 },
];

export async function seedPicks(context: SeedContext): Promise<void> {
  const { client } = context.getUser('editor');
  for (const body of await buildSections(context)) await createPicksSection({ client, body });
  const { data: sections } = await listManagedPicksSections({ client });
  for (const { title, id } of sections.items) context.addId('section', title, id);
  const sectionIds = sectionTitles.map((title) => context.getId('section', title));
  await reorderPicksSections({ client, body: { sectionIds } });

  await insertBackgroundViews(context);
  await runPeriodicTask(context.stack, 'compute_rising');
}

async function buildSections(context: SeedContext): Promise<NewPicksSection[]> {
  const discountItems = discounts.map(({ key, discountPct, endDayOffset }) => ({
    collabId: context.getId('collab', key),
    discountPct,
    endsAt: endDayOffset ? getKoreaTime(endDayOffset, 23).toISOString() : null,
  }));
  return [
    { kind: 'banner', title: 'Banners', titleKo: '배너', items: await buildBanners(context) },
    { kind: 'discount', title: 'Discount deals', titleKo: '할인 특가', items: discountItems },
    ...categorySections.map(({ collabKeys, ...section }): NewPicksSection => ({
      ...section,
      kind: 'category',
      categoryId: context.getId('category', section.title),
      items: collabKeys.map((key) => ({ collabId: context.getId('collab', key) })),
    })),
  ];
}

function buildBanners(context: SeedContext): Promise<NewPicksItem[]> {
  return Promise.all(
    banners.map(async ({ artwork, title, subtitle, type, key }) => ({
      [`${type}Id`]: context.getId(type, key),
      imageUrl: await uploadArtwork(context.getUser('editor'), `banners/${artwork}.webp`),
      title,
      subtitle,
    })),
  );
}

async function insertBackgroundViews(context: SeedContext): Promise<void> {
  for (const { key, backgroundLikeCount, publishedHoursAgo } of collabs) {
    await context.stack.database.query(
      `INSERT INTO collab_views (user_id, collab_id, viewed_at)
       SELECT user_id, $2, now() - random() * $3 * interval '1 hour' FROM unnest($1::uuid[]) AS user_id`,
      [
        context.sampleBackgroundMembers(backgroundLikeCount),
        context.getId('collab', key),
        publishedHoursAgo,
      ],
    );
  }
}
