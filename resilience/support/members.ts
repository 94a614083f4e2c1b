import { Client } from 'pg';

import { getAccount } from '@/api/generated/sdk.gen';

import { getMemberId, getRecordId, signMemberToken, staffIndex } from '../../bench/support/members';
import { getDatabaseUrl, recreateDatabase } from '../../dev/stack/database';
import { migrateDatabase } from '../../dev/stack/migrations';
import type { Stack } from '../../dev/stack/stack';
import { createApiClient, type User } from '../../dev/stack/users';

/** A fan-out to all members takes two batches. */
const memberCount = 5200;

/** The member `staffIndex` manages this brand. */
export const brandId = getRecordId('brand', 0);
export const partnerId = getRecordId('brand', 1);

export function listMemberIds(count = memberCount): string[] {
  return Array.from({ length: count }, (_, memberIndex) => getMemberId(memberIndex));
}

/**
 * Creates a migrated database of two brands and the members, each with the session that
 * `signMemberToken` names. Returns its URL.
 */
export async function createMemberTemplate(): Promise<string> {
  const databaseUrl = getDatabaseUrl('template');
  await recreateDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(
    `INSERT INTO brands (id, name, kind)
     SELECT id, name, 'brand' FROM unnest($1::uuid[], $2::text[]) AS brand (id, name)`,
    [
      [brandId, partnerId],
      ['Hanul Athletic', 'Guest Studio'],
    ],
  );
  const memberIndexes = [staffIndex, ...Array(memberCount).keys()];
  await client.query(
    `INSERT INTO users (id, auth_subject, email, nickname, registered_at)
     SELECT id, 'email:' || email, email, split_part(email, '@', 1), now()
     FROM unnest($1::uuid[], $2::text[]) AS member (id, email)`,
    [memberIndexes.map(getMemberId), memberIndexes.map(getMemberEmail)],
  );
  await client.query("UPDATE users SET roles = '{brand_manager}', brand_id = $2 WHERE id = $1", [
    getMemberId(staffIndex),
    brandId,
  ]);
  await client.query('INSERT INTO sessions (id, user_id) SELECT id, id FROM users');
  await client.query('ANALYZE users, sessions');
  await client.end();
  return databaseUrl;
}

export function getMemberEmail(memberIndex: number): string {
  return `load${memberIndex}@example.com`;
}

/** Returns a member of the template as a signed-in user, without the cost of a sign-in code. */
export async function getMember({ apiUrl }: Stack, memberIndex: number): Promise<User> {
  const accessToken = signMemberToken(memberIndex);
  const client = createApiClient(apiUrl, accessToken);
  const { data: user } = await getAccount({ client });
  const session = { accessToken, refreshToken: '', user };
  return { id: user.id, email: getMemberEmail(memberIndex), client, session };
}
