import type { Role } from '../../stack/users';

export interface AccountSeed {
  /** Also the local part of the account's email address. */
  key: string;
  nickname: string;
  bio?: string;
  avatar?: string;
  role?: Role;
}

export const members: AccountSeed[] = [
  { key: 'sora', nickname: '소라의옷장', bio: '단발, 니트, 청자색. 출근룩을 기록해요.' },
  { key: 'hyun', nickname: 'hyun_fit', bio: 'Hoodies and wide pants. 178 cm, shoes 270.' },
  { key: 'member', nickname: '서촌산책', bio: '조각보와 러너를 모읍니다' },
  { key: 'beom', nickname: '호랑이기운', bio: '픽셀 타이거 전 컬렉션 보유. 래플은 11전 2승.' },
  { key: 'mingle', nickname: 'mingle', bio: 'If it comes in violet, I already own it.' },
  {
    key: 'jun',
    nickname: 'jun.archive',
    bio: 'Sneaker archive in Mangwon. Every pair ships with its box and receipt.',
  },
  {
    key: 'dahye',
    nickname: '다혜로그',
    bio: '주말엔 전시, 평일엔 도자기 공방. 오래 입을 옷만 사요.',
  },
  { key: 'taeo', nickname: '성수동태오', bio: '바시티와 볼캡. 성수·뚝섬 직거래 환영합니다.' },
  {
    key: 'yuna',
    nickname: 'yuna.k',
    bio: 'Stylist between Seoul and Busan. Cream on cream, always.',
  },
  {
    key: 'indigo',
    nickname: 'indigo.diary',
    bio: '생지 데님 페이딩 기록 4년 차. 세탁은 반년에 한 번.',
  },
  { key: 'haeun', nickname: '하은빛', bio: '단청 색을 좋아하는 건축과 학생이에요.' },
  {
    key: 'dohyun',
    nickname: '한강페이서',
    bio: '한강 10km, 북한산 트레일. 신어 본 것만 추천합니다.',
  },
  { key: 'nari', nickname: 'nari_wears', bio: 'One cap, seven outfits. Posting from Yeonnam.' },
  {
    key: 'remy',
    nickname: 'remy.in.seoul.always',
    bio: 'Lyon to Itaewon. Learning Korean one raffle at a time.',
  },
  {
    key: 'bomi',
    nickname: '봄이네',
    bio: '흰 티 하나로 사계절 나기. 옷장 정리 중이라 자주 올려요.',
  },
  { key: 'seok', nickname: 'grey.seok', bio: 'Workwear, film cameras and long walks in Euljiro.' },
].map((member, index) => ({
  ...member,
  avatar: `avatars/avatar-${String(index + 1).padStart(2, '0')}.webp`,
}));

export const staff: AccountSeed[] = [
  { key: 'admin', nickname: '지원', role: 'admin' },
  { key: 'moderator', nickname: '민재', role: 'moderator' },
  {
    key: 'editor',
    nickname: 'seoyeon',
    bio: 'Writing about what Seoul wears next.',
    avatar: 'posts/outfit-01-1.webp',
    role: 'editor',
  },
];

/** Follows, likes and owns nothing, so that every screen shows its empty state. */
export const newcomer: AccountSeed = { key: 'newcomer', nickname: 'first.drop' };

/** A background member's nickname is a prefix, a suffix of the same language, and often a number. */
export const backgroundNicknameParts = [
  {
    prefixes: [
      '성수',
      '연남',
      '망원',
      '한남',
      '을지로',
      '해운대',
      '제주',
      '주말',
      '새벽',
      '겨울',
      '파란',
      '느린',
    ],
    suffixes: [
      '러너',
      '옷장',
      '산책자',
      '수집가',
      '고양이',
      '코디',
      '데님',
      '기록',
      '스니커',
      '여행자',
    ],
  },
  {
    prefixes: [
      'min',
      'jiho',
      'sua',
      'eun',
      'woo',
      'hana',
      'leo',
      'rin',
      'chae',
      'kai',
      'yeon',
      'bin',
    ],
    suffixes: [
      '.fits',
      '_kicks',
      '.seoul',
      '_daily',
      '.closet',
      '_ootd',
      '.wav',
      '_laces',
      '.zip',
      '_log',
    ],
  },
];
