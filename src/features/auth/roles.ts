import type { Account } from '@/api/generated/types.gen';

/** Every role grants access to some part of Studio. */
export function isStaff(user: Account): boolean {
  return user.roles.length > 0;
}
