export interface ReviewSeed {
  rating: number;
  comment?: string;
  reply?: string;
}

export interface TradeSeed {
  key: string;
  sellerKey: string;
  buyerKey: string;
  collabKey: string;
  size: string;
  priceKrw: number;
  completedHoursAgo: number;
  /** The buyer writes first, and the parties alternate. */
  messages: string[];
  buyerReview?: ReviewSeed;
  sellerReview?: ReviewSeed;
}

/** The test member's trades, one in each review state. */
export const testMemberTrades: TradeSeed[] = [
  {
    key: 'pending-review',
    sellerKey: 'jun',
    buyerKey: 'member',
    collabKey: 'summit-trail',
    size: '255',
    priceKrw: 176_000,
    completedHoursAgo: 5,
    messages: [
      '안녕하세요, 오늘 망원역에서 거래할 수 있을까요?',
      '네, 2번 출구에서 봬요. 박스랑 영수증 챙겨 갈게요.',
      '잘 받았습니다. 사이즈도 딱 맞아요!',
    ],
    sellerReview: { rating: 5, comment: '약속 시간보다 먼저 와 계셨어요. 예쁘게 신으세요!' },
  },
  {
    key: 'reviewed',
    sellerKey: 'member',
    buyerKey: 'yuna',
    collabKey: 'moon-crossbody',
    size: 'FREE',
    priceKrw: 102_000,
    completedHoursAgo: 150,
    messages: [
      'Hi! Is the dust bag included?',
      'Yes, and the tag. Gyeongbokgung Station at 6?',
      'Got it home. Thank you!',
    ],
    buyerReview: {
      rating: 5,
      comment: 'Even better than the photos, and wrapped in a bojagi.',
      reply: 'So glad it found a good home. Enjoy it!',
    },
    sellerReview: { rating: 5, comment: 'On time and easy to talk to.' },
  },
  {
    key: 'expired',
    sellerKey: 'bomi',
    buyerKey: 'member',
    collabKey: 'tiger-tee',
    size: 'M',
    priceKrw: 39_000,
    completedHoursAgo: 600,
    messages: ['택배 거래도 되나요?', '네, 오늘 저녁에 보내 드릴게요.'],
    sellerReview: { rating: 4, comment: '입금이 빨라요.' },
  },
];

/** Sales to background members since each collab's release, in thousands of won, oldest first. */
export const priceHistories = [
  {
    collabKey: 'tiger-high',
    sellerKeys: ['jun', 'beom', 'taeo'],
    sizes: ['265', '270', '260', '275'],
    prices: [275, 289, 262, 270, 249, 255, 242, 253, 247],
  },
  {
    collabKey: 'ink-high',
    sellerKeys: ['jun', 'seok'],
    sizes: ['270', '275', '265'],
    prices: [255, 268, 264, 285, 298, 292, 310, 305],
  },
  {
    collabKey: 'moon-runner',
    sellerKeys: ['jun', 'dohyun', 'yuna'],
    sizes: ['255', '260', '270'],
    prices: [245, 238, 229, 234, 219, 226, 222],
  },
  {
    collabKey: 'dancheong-court',
    sellerKeys: ['jun', 'sora'],
    sizes: ['240', '235', '265'],
    prices: [205, 192, 178, 165, 171, 150, 142, 138],
  },
  {
    collabKey: 'summit-trail',
    sellerKeys: ['jun', 'dohyun'],
    sizes: ['270', '265'],
    prices: [195, 188, 179, 184, 175],
  },
  {
    collabKey: 'moon-crossbody',
    sellerKeys: ['sora', 'dahye'],
    sizes: ['FREE'],
    prices: [128, 121, 112, 115, 104, 108],
  },
  {
    collabKey: 'violet-puffer',
    sellerKeys: ['mingle', 'yuna'],
    sizes: ['S', 'M'],
    prices: [305, 288, 270, 276, 255],
  },
  {
    collabKey: 'boro-wide-jeans',
    sellerKeys: ['indigo'],
    sizes: ['30', '32'],
    prices: [240, 228, 231, 215],
  },
  {
    collabKey: 'ink-chore-jacket',
    sellerKeys: ['jun', 'seok'],
    sizes: ['L', 'XL', 'M'],
    prices: [262, 255, 240, 244, 232],
  },
  {
    collabKey: 'tiger-tee',
    sellerKeys: ['jun', 'bomi'],
    sizes: ['M', 'L', 'S'],
    prices: [52, 48, 44, 45, 38, 36],
  },
];

/** Assigned to each seller's sales in rotation. An empty entry leaves a sale without a review. */
export const backgroundReviews: Partial<ReviewSeed>[] = [
  { rating: 5, comment: '사진보다 상태가 더 좋아요. 포장도 꼼꼼했습니다.' },
  {
    rating: 5,
    comment: 'Exactly as described, receipt included. Would buy again.',
    reply: 'Thank you! Wear it well.',
  },
  { rating: 5, comment: '시간 약속을 잘 지켜요. 응답이 빨라요.' },
  { rating: 4 },
  { rating: 5, comment: 'Let me check every seam before I paid. My first trade, and an easy one.' },
  {
    rating: 4,
    comment: '상품은 좋은데 발송이 하루 늦었어요.',
    reply: '기다리게 해서 죄송합니다. 다음엔 당일에 보내 드릴게요.',
  },
  { rating: 5, comment: '실측 사이즈까지 재서 보내 주셨어요. 믿고 거래하셔도 됩니다.' },
  { rating: 5, comment: 'Quick to reply. Right on time.' },
  {},
  { rating: 5, comment: '래플 떨어지고 포기했는데 좋은 가격에 구했네요. 감사합니다!' },
  { rating: 5, comment: 'Sent extra photos of the label without my asking.' },
  { rating: 5, comment: '친절하고 매너가 좋아요.' },
  { rating: 5, comment: 'Met at the station, done in five minutes.' },
];
