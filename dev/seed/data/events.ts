import type { NewEvent } from '@/api/generated/types.gen';

export interface EventSeed {
  key: string;
  brandKey: string;
  /** Defaults to `key`. */
  collabKey?: string;
  /** The days on which entry starts and ends, relative to today. Results follow a day later. */
  dayOffsets: [number, number];
  terms: Pick<NewEvent, 'title' | 'rules' | 'winnerCount'> & Partial<NewEvent>;
  backgroundEntryCount?: number;
  /** The rank in the draw of each entrant who has a session, by user key, in ascending order. */
  ranks?: Record<string, number>;
}

const shoeSizes = ['240', '250', '255', '260', '265', '270', '275', '280'];
const clothingSizes = ['S', 'M', 'L', 'XL'];

const englishRules = {
  purchase:
    'One entry per person. Winners may buy one item in the size they entered with, and sizes cannot be exchanged.\n\nOrders ship within Korea in three working days after payment.',
  gift: 'One entry per person, and nothing to buy. Prizes ship free within Korea in the week after you claim.',
};
const koreanRules = {
  pickup:
    '1인 1회 응모할 수 있어요. 당첨되면 수령 코드를 가지고 매장에 방문해 현장에서 결제해 주세요.\n\n응모한 사이즈는 바꿀 수 없고, 대리 수령은 어려워요.',
  gift: '1인 1회, 구매 없이 응모할 수 있어요. 경품은 수령 신청 후 일주일 안에 국내 주소로 무료 배송돼요.',
};

function buildPurchase(
  title: string,
  winnerCount: number,
  priceKrw: number,
  sizes: string[],
): EventSeed['terms'] {
  const checkoutUrl = 'https://example.com/checkout';
  const rules = englishRules.purchase;
  return { title, rules, winnerCount, sizes, prizeKind: 'purchase', priceKrw, checkoutUrl };
}

const storePickup = {
  rules: koreanRules.pickup,
  checkoutUrl: null,
  fulfillmentMethod: 'pickup',
  pickupLocation: '성수 팝업 스토어 (서울 성동구 연무장길 41, 1층)',
  pickupHours: '매일 11:00–20:00',
} as const;

export const draftEvent: EventSeed = {
  key: 'draft',
  brandKey: 'hanul',
  collabKey: 'celadon-court',
  dayOffsets: [14, 18],
  terms: buildPurchase('Celadon Court restock raffle', 30, 179000, shoeSizes),
};

export const publishedEvents: EventSeed[] = [
  {
    key: 'dancheong-court',
    brandKey: 'hanul',
    dayOffsets: [-22, -18],
    terms: buildPurchase('Dancheong Court raffle', 30, 189000, shoeSizes),
    backgroundEntryCount: 1760,
    ranks: { member: 4, jun: 9, beom: 212 },
  },
  {
    key: 'tiger-beanie',
    brandKey: 'soft-hours',
    dayOffsets: [-14, -10],
    terms: { title: 'Tiger Beanie giveaway', rules: englishRules.gift, winnerCount: 25 },
    backgroundEntryCount: 640,
    ranks: { member: 90 },
  },
  {
    key: 'violet-puffer',
    brandKey: 'ridge',
    dayOffsets: [-11, -7],
    terms: buildPurchase('Violet Puffer raffle', 15, 329000, clothingSizes),
    backgroundEntryCount: 1420,
    ranks: { mingle: 2, member: 388 },
  },
  {
    key: 'tiger-high-popup',
    brandKey: 'hanul',
    collabKey: 'tiger-high',
    dayOffsets: [-6, -5],
    terms: {
      ...buildPurchase('타이거 하이 성수 팝업 래플', 12, 239000, shoeSizes),
      ...storePickup,
      fulfillmentPeriodDays: 3,
    },
    backgroundEntryCount: 980,
    ranks: { beom: 1, taeo: 5, member: 13 },
  },
  {
    key: 'ink-high',
    brandKey: 'hanul',
    dayOffsets: [-7, -2],
    terms: buildPurchase('Ink High raffle', 60, 229000, shoeSizes),
    backgroundEntryCount: 3120,
    ranks: { hyun: 1, sora: 2, mingle: 3, jun: 4, yuna: 5, member: 17, taeo: 33, nari: 1402 },
  },
  {
    key: 'moon-runner',
    brandKey: 'hanul',
    dayOffsets: [-6, -2],
    terms: buildPurchase('Moon Runner raffle', 40, 209000, shoeSizes),
    backgroundEntryCount: 1890,
    ranks: { dohyun: 3, member: 41 },
  },
  {
    key: 'boro-wide-jeans',
    brandKey: 'mapo',
    dayOffsets: [-5, -1],
    terms: buildPurchase('Boro Wide Jeans raffle', 20, 248000, ['28', '30', '32', '34']),
    backgroundEntryCount: 870,
  },
  {
    key: 'tiger-high',
    brandKey: 'hanul',
    dayOffsets: [-4, 0],
    terms: buildPurchase('Tiger High raffle', 120, 239000, shoeSizes),
    backgroundEntryCount: 3840,
    ranks: { beom: 77 },
  },
  {
    key: 'moon-knit',
    brandKey: 'soft-hours',
    dayOffsets: [-2, 9],
    terms: {
      title: '문 니트 증정 이벤트',
      rules: koreanRules.gift,
      winnerCount: 30,
      sizes: clothingSizes,
      minAccountAgeDays: 30,
    },
    backgroundEntryCount: 1130,
  },
  {
    key: 'dancheong-cap',
    brandKey: 'fieldnote',
    dayOffsets: [-1, 6],
    terms: { title: 'Dancheong Cap giveaway', rules: englishRules.gift, winnerCount: 10 },
    backgroundEntryCount: 720,
  },
  {
    key: 'celadon-court',
    brandKey: 'hanul',
    dayOffsets: [-1, 1],
    terms: buildPurchase('Celadon Court raffle', 80, 179000, shoeSizes),
    backgroundEntryCount: 2408,
  },
  {
    key: 'patchwork-runner',
    brandKey: 'hanul',
    dayOffsets: [-1, 3],
    terms: buildPurchase('Patchwork Runner raffle', 50, 219000, shoeSizes),
    backgroundEntryCount: 1570,
    ranks: { member: 300 },
  },
  {
    key: 'ridge-line-puffer',
    brandKey: 'ridge',
    dayOffsets: [1, 4],
    terms: buildPurchase('Ridge Line Puffer raffle', 40, 389000, clothingSizes),
  },
  {
    key: 'dancheong-varsity',
    brandKey: 'seongsu',
    dayOffsets: [3, 7],
    terms: { ...buildPurchase('단청 바시티 래플', 24, 428000, clothingSizes), ...storePickup },
  },
  {
    key: 'summit-trail',
    brandKey: 'hanul',
    dayOffsets: [5, 12],
    terms: {
      title: 'Summit Trail wear test',
      rules: englishRules.gift,
      winnerCount: 8,
      sizes: shoeSizes,
    },
  },
];

export const deliveryAddresses = [
  ['김하은', '03041', '서울 종로구 자하문로 21', '302호'],
  ['이준호', '04781', '서울 성동구 성수이로 77', '104동 1203호'],
  ['박서윤', '48094', '부산 해운대구 해운대로 620', '2층'],
  ['최민재', '13529', '경기 성남시 분당구 판교역로 152', '701호'],
  ['정다인', '61475', '광주 동구 충장로 58', null],
].map(([recipientName, postalCode, address, addressDetail], index) => ({
  recipientName,
  phone: `010-0000-010${index}`,
  postalCode,
  address,
  addressDetail,
}));
