import type { BrandSummary } from '@/api/generated/types.gen';
import { useCurrentUser } from '@/features/auth/SessionProvider';

/** The brand of the signed-in manager. The caller must be behind the `brand_manager` guard. */
export function useManagedBrand(): BrandSummary {
  const { id, brand } = useCurrentUser();
  if (!brand) throw new Error(`User ${id} manages no brand.`);
  return brand;
}
