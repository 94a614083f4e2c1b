export interface BrandSeed {
  /** Also the name of the brand's logo and cover files. */
  key: string;
  name: string;
  kind: 'brand' | 'creator';
  aliases: string[];
  bio: string;
  managerNickname: string;
  backgroundFollowerCount: number;
}

export const brands: BrandSeed[] = [
  {
    key: 'hanul',
    name: 'Hanul Athletic',
    kind: 'brand',
    aliases: ['하늘 애슬레틱', '하늘'],
    bio: 'Running and court shoes, lasted in Busan since 1987. Every season we hand one silhouette to an artist.',
    managerNickname: '도윤',
    backgroundFollowerCount: 3820,
  },
  {
    key: 'seongsu',
    name: 'Seongsu Works',
    kind: 'brand',
    aliases: ['성수 웍스'],
    bio: 'Workwear cut and sewn in a former shoe factory in Seongsu-dong. Repairs are free for life.',
    managerNickname: '건우',
    backgroundFollowerCount: 2740,
  },
  {
    key: 'soft-hours',
    name: 'Soft Hours',
    kind: 'brand',
    aliases: ['소프트 아워스'],
    bio: '느린 아침을 위한 옷. 묵직한 저지와 부드러운 니트를 만듭니다.',
    managerNickname: '예린',
    backgroundFollowerCount: 2310,
  },
  {
    key: 'ridge',
    name: 'Ridge Unit',
    kind: 'brand',
    aliases: ['릿지 유닛'],
    bio: 'Mountain gear for a city with a national park on its subway map. Tested on Bukhansan.',
    managerNickname: '태산',
    backgroundFollowerCount: 1690,
  },
  {
    key: 'mapo',
    name: 'Mapo Denim Club',
    kind: 'brand',
    aliases: ['마포 데님 클럽', 'MDC'],
    bio: '셔틀 직기로 짠 셀비지 데님. 망원동 작업실에서 한 벌씩 만듭니다.',
    managerNickname: '시우',
    backgroundFollowerCount: 1180,
  },
  {
    key: 'fieldnote',
    name: 'Fieldnote Supply',
    kind: 'brand',
    aliases: ['필드노트 서플라이'],
    bio: 'Canvas bags and caps for people who walk everywhere.',
    managerNickname: '가을',
    backgroundFollowerCount: 860,
  },
  {
    key: 'pixel-tiger',
    name: 'Pixel Tiger',
    kind: 'creator',
    aliases: ['픽셀 타이거', '호랑이'],
    bio: 'The tigers of Korean folk painting, redrawn on a 32 × 32 grid.',
    managerNickname: 'dot.ho',
    backgroundFollowerCount: 2980,
  },
  {
    key: 'jogak',
    name: 'Jogak Studio',
    kind: 'creator',
    aliases: ['조각 스튜디오', '조각보'],
    bio: 'Jogakbo patchwork, hand-pieced from the offcuts of Gwangjang Market.',
    managerNickname: '수아',
    backgroundFollowerCount: 2050,
  },
  {
    key: 'dancheong',
    name: 'Dancheong Lab',
    kind: 'creator',
    aliases: ['단청 랩'],
    bio: '처마 끝의 오방색을 일상의 옷으로 옮깁니다.',
    managerNickname: '연화',
    backgroundFollowerCount: 1290,
  },
  {
    key: 'miro',
    name: 'Miro Ink',
    kind: 'creator',
    aliases: ['미로 잉크', '수묵'],
    bio: 'Ink-wash mountains, painted on site with one brush and one red seal.',
    managerNickname: '묵선',
    backgroundFollowerCount: 1420,
  },
  {
    key: 'moonjar',
    name: 'Moonjar',
    kind: 'creator',
    aliases: ['문자', '달항아리'],
    bio: '이천의 작은 가마에서 백자와 청자를 굽습니다.',
    managerNickname: '보름',
    backgroundFollowerCount: 740,
  },
];
