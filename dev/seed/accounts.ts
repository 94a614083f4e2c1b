import { updateAccount } from '@/api/generated/sdk.gen';

import { grantRole, registerMember, uploadArtwork, type User } from '../stack/users';
import { getAccountEmail } from '../testLogins/testAccounts';
import type { SeedContext } from './context';
import {
  type AccountSeed,
  backgroundNicknameParts,
  members,
  newcomer,
  staff,
} from './data/accounts';

const backgroundMemberCount = 4000;

export async function seedAccounts(context: SeedContext): Promise<void> {
  await Promise.all([...members, ...staff].map((account) => seedAccount(context, account)));
  await insertBackgroundMembers(context);
  await context.stack.database.query(
    `UPDATE users
     SET created_at = created_at - interval '400 days', registered_at = registered_at - interval '400 days'
     WHERE id = ANY ($1)`,
    [context.listUserIds()],
  );
  await seedAccount(context, newcomer);
}

export async function seedAccount(context: SeedContext, account: AccountSeed): Promise<User> {
  const { key, nickname, bio, avatar, role } = account;
  const user = await registerMember(context.stack, getAccountEmail(key), nickname);
  const avatarUrl = avatar && (await uploadArtwork(user, avatar));
  await updateAccount({ client: user.client, body: { bio, avatarUrl } });
  if (role) await grantRole(context.stack, user, role);
  context.addUser(key, user);
  return user;
}

/** Background members have no session. They are the rows behind follower, like and entry counts. */
async function insertBackgroundMembers(context: SeedContext): Promise<void> {
  const names = backgroundNicknameParts.flatMap(({ prefixes, suffixes }) =>
    prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix)),
  );
  const nicknames = Array.from({ length: backgroundMemberCount }, (_, index) => {
    const repetition = Math.floor(index / names.length);
    const number = repetition === 0 ? '' : repetition * 5 + (index % 5);
    return `${names[index % names.length]}${number}`;
  });
  const { rows } = await context.stack.database.query<{ id: string }>(
    `INSERT INTO users (email, nickname, created_at, registered_at, terms_version)
     SELECT 'background' || position || '@twofold.test', nickname, joined_at, joined_at,
         (SELECT max(terms_version) FROM users)
     FROM unnest($1::text[]) WITH ORDINALITY AS member (nickname, position),
         LATERAL (SELECT now() - interval '60 days' - position * interval '2 hours') AS times (joined_at)
     RETURNING id`,
    [nicknames],
  );
  // The IDs are random, so sorting them shuffles the members.
  context.backgroundMemberIds = rows.map((row) => row.id).sort();
}
