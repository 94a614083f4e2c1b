export const legal = {
  terms: 'Terms of Service',
  privacy: 'Privacy Policy',
} as const;
