import type { Stack } from '../stack/stack';
import type { User } from '../stack/users';

/** The IDs of the seeded records, by `<type>/<key>`, such as `collab/ink-tee`. */
export type SeedIds = Record<string, string>;

export function getSeedId(ids: SeedIds, type: string, key: string): string {
  const id = ids[`${type}/${key}`];
  if (!id) throw new Error(`The seed has no ${type} with the key "${key}".`);
  return id;
}

/** The records that earlier seed steps created, for later steps and for the screenshot catalog. */
export class SeedContext {
  readonly ids: SeedIds = {};
  backgroundMemberIds: string[] = [];
  private readonly users = new Map<string, User>();
  private sampleOffset = 0;

  constructor(readonly stack: Stack) {}

  addId(type: string, key: string, id: string): void {
    this.ids[`${type}/${key}`] = id;
  }

  getId(type: string, key: string): string {
    return getSeedId(this.ids, type, key);
  }

  addUser(key: string, user: User): void {
    this.users.set(key, user);
    this.addId('user', key, user.id);
  }

  getUser(key: string): User {
    const user = this.users.get(key);
    if (!user) throw new Error(`The seed has no user with the key "${key}".`);
    return user;
  }

  /** Returns the IDs of the users that have a session, which excludes the background members. */
  listUserIds(): string[] {
    return [...this.users.values()].map((user) => user.id);
  }

  /** Returns the IDs of `count` distinct background members. Each call starts where the last ended. */
  sampleBackgroundMembers(count: number): string[] {
    const ids = this.backgroundMemberIds;
    const rotatedIds = [...ids.slice(this.sampleOffset), ...ids.slice(0, this.sampleOffset)];
    this.sampleOffset = (this.sampleOffset + count) % ids.length;
    return rotatedIds.slice(0, count);
  }
}
