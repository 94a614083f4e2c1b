export const legal = {
  terms: 'Terms of Service',
  privacy: 'Privacy Policy',
  community: 'Community Rules',
  reviews: 'Review Rules',
  contact: 'Contact us',
  sendEmail: 'Email us',
  noMailApp: 'No mail app is set up. Write to {{email}}.',
} as const;
