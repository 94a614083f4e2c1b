export const testAccounts = [
  { key: 'member', label: 'Member' },
  { key: 'manager', label: 'Brand manager' },
  { key: 'editor', label: 'Editor' },
  { key: 'moderator', label: 'Moderator' },
  { key: 'admin', label: 'Admin' },
];

/** Returns the email address of the seeded account `key`. */
export function getAccountEmail(key: string): string {
  return `${key}@twofold.test`;
}
