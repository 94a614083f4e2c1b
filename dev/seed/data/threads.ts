/** A message, or the seller's change that brings the listing to its seeded price or status. */
export type ThreadStep = { minutesAgo: number } & (
  | { sender: 'buyer' | 'seller'; text?: string; artwork?: string }
  | { change: 'lowerPrice' | 'reserve' }
);

export interface ThreadSeed {
  key: string;
  listingKey: string;
  buyerKey: string;
  /** The number of final messages that their recipient has not read. */
  unreadCount: number;
  steps: ThreadStep[];
}

export const threads: ThreadSeed[] = [
  {
    key: 'tiger-high',
    listingKey: 'tiger-high',
    buyerKey: 'member',
    unreadCount: 2,
    steps: [
      { minutesAgo: 96, sender: 'buyer', text: 'Hi! Could I see the laces?' },
      { minutesAgo: 91, sender: 'seller', artwork: 'collabs/tiger-high-2.webp' },
      { minutesAgo: 90, sender: 'seller', text: 'Worn once. Box included.' },
      { minutesAgo: 84, sender: 'buyer', text: 'They look great. Any room on the price?' },
      { minutesAgo: 14, change: 'lowerPrice' },
      { minutesAgo: 13, sender: 'seller', text: 'That’s my best.' },
      { minutesAgo: 12, sender: 'seller', text: 'Hapjeong at 7?' },
    ],
  },
  {
    key: 'moon-runner-yuna',
    listingKey: 'member-moon-runner',
    buyerKey: 'yuna',
    unreadCount: 1,
    steps: [
      { minutesAgo: 190, sender: 'buyer', text: 'Hello! Do these run true to size?' },
      { minutesAgo: 182, sender: 'seller', text: 'Yes. I wear 255 in everything.' },
      { minutesAgo: 181, sender: 'seller', artwork: 'collabs/moon-runner-2.webp' },
      { minutesAgo: 38, sender: 'buyer', text: 'I’ll take them. Is tomorrow at noon OK?' },
    ],
  },
  {
    key: 'moon-runner-link',
    listingKey: 'member-moon-runner',
    buyerKey: 'remy',
    unreadCount: 0,
    steps: [
      { minutesAgo: 420, sender: 'buyer', text: 'Hi! Is this still available?' },
      { minutesAgo: 412, sender: 'seller', text: 'It is!' },
      {
        minutesAgo: 409,
        sender: 'buyer',
        text: 'I’ll pay through this link: safe-pay.example/t/88',
      },
      { minutesAgo: 402, sender: 'seller', text: 'In person only, sorry.' },
    ],
  },
  {
    key: 'ink-tee',
    listingKey: 'member-ink-tee',
    buyerKey: 'bomi',
    unreadCount: 1,
    steps: [
      { minutesAgo: 1290, sender: 'buyer', text: '안녕하세요! 가슴 단면이 어떻게 되나요?' },
      { minutesAgo: 1265, sender: 'seller', text: '56cm예요. 택도 그대로 달려 있어요.' },
    ],
  },
  {
    key: 'moon-crossbody',
    listingKey: 'moon-crossbody',
    buyerKey: 'member',
    unreadCount: 0,
    steps: [
      { minutesAgo: 1720, sender: 'buyer', text: '택배 거래도 가능할까요?' },
      {
        minutesAgo: 1702,
        sender: 'seller',
        text: '네! 하늘은행 000-0000-00000으로 입금해 주시면 오늘 보내 드릴게요.',
      },
      {
        minutesAgo: 1690,
        sender: 'buyer',
        text: '실물을 보고 싶어서요. 주말에 직거래는 어떠세요?',
      },
      { minutesAgo: 1684, sender: 'seller', text: '좋아요. 일정 보고 다시 말씀드릴게요!' },
    ],
  },
  {
    key: 'dancheong-knit',
    listingKey: 'member-dancheong-knit',
    buyerKey: 'haeun',
    unreadCount: 0,
    steps: [
      { minutesAgo: 3100, sender: 'buyer', text: '이 니트 계속 찾고 있었어요! 보풀은 없나요?' },
      { minutesAgo: 3080, sender: 'seller', text: '두 번 입고 드라이해서 깨끗해요.' },
      { minutesAgo: 1560, sender: 'buyer', text: '토요일 2시에 경복궁역 3번 출구 괜찮으세요?' },
      { minutesAgo: 1552, sender: 'seller', text: '네, 예약해 둘게요.' },
      { minutesAgo: 1551, change: 'reserve' },
      { minutesAgo: 1548, sender: 'buyer', text: '감사합니다. 토요일에 봬요!' },
    ],
  },
];
