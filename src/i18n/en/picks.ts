export const picks = {
  title: 'Picks',
  pauseBanners: 'Pause banners',
  playBanners: 'Play banners',
  discountLabel: '{{title}}, {{discountPct}}% off, {{price}}, was {{originalPrice}}',
  endsOn: 'Ends {{date}}',
  rankLabel: 'No. {{rank}}, {{title}}',
  risingPeriod: 'Most liked and viewed in 72 hours',
  risingRule: 'Ranked by likes plus views over the last 72 hours. Updated every hour.',
  inactive: 'Hidden from members',
  empty: {
    title: 'Our editors are still picking',
    message: 'Until then, follow a few brands to hear about their collabs first.',
    action: 'Discover brands',
  },
  emptySection: { title: 'Nothing here right now', message: 'Go back to see the latest picks.' },
} as const;
