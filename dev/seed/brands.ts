import { createBrand } from '@/api/generated/sdk.gen';

import { grantRole, uploadArtwork, type User } from '../stack/users';
import { seedAccount } from './accounts';
import type { SeedContext } from './context';
import { brands, type BrandSeed } from './data/brands';

export async function seedBrands(context: SeedContext): Promise<void> {
  for (const brand of brands) await seedBrand(context, brand);
}

export function getBrandManager(context: SeedContext, brandKey: string): User {
  return context.getUser(getManagerKey(brandKey));
}

/** The `manager` test account manages Hanul Athletic. */
function getManagerKey(brandKey: string): string {
  return brandKey === 'hanul' ? 'manager' : `${brandKey}-manager`;
}

async function seedBrand(context: SeedContext, brand: BrandSeed): Promise<void> {
  const { key, name, kind, aliases, bio } = brand;
  const admin = context.getUser('admin');
  const [logoUrl, coverUrl, manager] = await Promise.all([
    uploadArtwork(admin, `logos/${key}.webp`),
    uploadArtwork(admin, `covers/${key}.webp`),
    seedAccount(context, { key: getManagerKey(key), nickname: brand.managerNickname }),
  ]);
  const { data } = await createBrand({
    client: admin.client,
    body: { name, kind, aliases, bio, logoUrl, coverUrl },
  });
  await grantRole(context.stack, manager, 'brand_manager', data.id);
  context.addId('brand', key, data.id);
}
