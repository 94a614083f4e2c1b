import type { Brand, BrandPreview, Category, Collab, CollabCard } from '@/api/generated/types.gen';

import { buildId } from './id';
import { buildImage } from './image';

/** Has the fields of every brand response. */
export type TestBrand = Brand & BrandPreview;

/** Has the fields of every collab response. */
export type TestCollab = Collab & Omit<CollabCard, 'partners'>;

export const sneakersCategory: Category = {
  id: buildId(),
  name: 'Sneakers',
  nameKo: '스니커즈',
  sizes: ['260', '265', '270'],
};

export function buildBrand(overrides: Partial<TestBrand> = {}): TestBrand {
  const id = buildId();
  return {
    id,
    name: 'Hanul Athletic',
    kind: 'brand',
    logo: buildImage(),
    cover: null,
    bio: '',
    aliases: [],
    followerCount: 0,
    isFollowing: false,
    collabCount: 0,
    recentImages: [],
    shareUrl: `http://api.test/share/brand/${id}`,
    ...overrides,
  };
}

export function buildCollab(overrides: Partial<TestCollab> = {}): TestCollab {
  const id = buildId();
  const { partners = [buildBrand(), buildBrand({ name: 'Jogak Studio', kind: 'creator' })] } =
    overrides;
  return {
    id,
    title: 'Patchwork Runner',
    description: 'A low runner in hand-cut patchwork.',
    images: [buildImage()],
    partners,
    partnerIds: partners.map((partner) => partner.id),
    ownerBrandId: partners[0]!.id,
    category: sneakersCategory,
    categoryId: sneakersCategory.id,
    releaseAt: '2099-01-15T02:00:00Z',
    priceKrw: 219_000,
    discountPct: null,
    isLimited: true,
    shopUrl: null,
    shareUrl: `http://api.test/share/collab/${id}`,
    status: 'published',
    publishedAt: '2026-01-01T00:00:00Z',
    likeCount: 0,
    isLiked: false,
    currentEvent: null,
    hasReminder: false,
    createdBy: null,
    notifiedCount: null,
    ...overrides,
  };
}
