import type {
  Article,
  ManagedPicksItem,
  ManagedPicksSection,
  PicksItem,
  PicksSection,
} from '@/api/generated/types.gen';

import { buildId } from './id';
import { buildImage } from './image';

export function buildArticle(overrides: Partial<Article> = {}): Article {
  const id = buildId();
  return {
    id,
    editorId: null,
    editor: null,
    title: 'Seoul motifs',
    subtitle: '',
    cover: buildImage(),
    blocks: [{ type: 'paragraph', text: 'Look up.' }],
    readingMinutes: 1,
    linkedCollabIds: [],
    linkedCollabs: [],
    shareUrl: `http://api.test/share/article/${id}`,
    status: 'published',
    publishedAt: '2027-01-05T02:00:00Z',
    likeCount: 0,
    isLiked: false,
    version: 1,
    ...overrides,
  };
}

export function buildPicksItem(overrides: Partial<PicksItem> = {}): PicksItem {
  return {
    collabId: overrides.collab?.id ?? null,
    eventId: null,
    articleId: null,
    collab: null,
    image: null,
    title: 'Seoul motifs',
    subtitle: '',
    discountPct: null,
    endsAt: null,
    score: null,
    ...overrides,
  };
}

export function buildPicksSection(overrides: Partial<PicksSection> = {}): PicksSection {
  return {
    id: buildId(),
    kind: 'category',
    title: 'Sneakers',
    titleKo: null,
    categoryId: null,
    order: 1,
    active: true,
    items: [],
    ...overrides,
  };
}

export function buildManagedSection(
  overrides: Partial<ManagedPicksSection> = {},
): ManagedPicksSection {
  return { ...buildPicksSection(), version: 1, items: [], ...overrides };
}

export function buildManagedItem(overrides: Partial<ManagedPicksItem> = {}): ManagedPicksItem {
  return {
    ...buildPicksItem(),
    status: 'live',
    targetTitle: 'Moon Knit',
    targetImage: buildImage(),
    priceKrw: 149_000,
    title: '',
    startsAt: null,
    ...overrides,
  };
}
