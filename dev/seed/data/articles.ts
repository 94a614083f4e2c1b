import type { NewArticleBlock } from '@/api/generated/types.gen';

export type BlockSeed =
  | Exclude<NewArticleBlock, { type: 'image' | 'collab' }>
  | { type: 'image'; artwork: string; caption: string }
  | { type: 'collab'; collabKey: string };

export interface ArticleSeed {
  key: string;
  title: string;
  subtitle: string;
  coverArtwork: string;
  blocks: BlockSeed[];
  collabKeys: string[];
  /** Absent for a draft. */
  publication?: { hoursAgo: number; likeCount: number };
}

function buildText(type: 'heading' | 'paragraph' | 'tip', text: string): BlockSeed {
  return { type, text };
}

function buildOutfit(outfitNumber: string, caption: string): BlockSeed {
  return { type: 'image', artwork: `posts/outfit-${outfitNumber}-1.webp`, caption };
}

/** Oldest first. */
export const articles: ArticleSeed[] = [
  {
    key: 'ink',
    title: 'Wear the mountain',
    subtitle: 'Ink-wash landscapes have left the scroll. Three ways to dress in shades of fog.',
    coverArtwork: 'articles/cover-5.webp',
    publication: { hoursAgo: 330, likeCount: 318 },
    collabKeys: ['ink-chore-jacket', 'ink-tee', 'ink-high', 'ridge-line-puffer'],
    blocks: [
      buildText(
        'paragraph',
        'Stand on any bridge over the Han at dusk and the city arranges itself like a painting: one dark ridge, a paler one behind it, then one that is barely there. Ink painters get that depth from a single color and more or less water. It turns out to be an excellent way to get dressed.',
      ),
      buildText('heading', 'Dark at the hem, light at the collar'),
      buildText(
        'paragraph',
        'In a landscape the nearest hill is the darkest, and it sits at the bottom of the page. Follow the same order. Start with black trousers, move to charcoal at the waist and finish with off-white near the face. The print then reads as part of the outfit instead of a picture stuck on top of it.',
      ),
      buildOutfit('07', 'Black trousers continue the lowest ridge of the Ink Tee.'),
      { type: 'collab', collabKey: 'ink-tee' },
      {
        type: 'quote',
        text: 'The part I leave unpainted is the fog. It does most of the work.',
        attribution: 'Miro Ink',
      },
      buildText('heading', 'One red seal'),
      buildText(
        'paragraph',
        'A finished painting gets one stamp of vermilion, and your outfit can take exactly one too. A sweater, a sock, a pair of wide cords: choose one and let everything else stay gray.',
      ),
      buildOutfit('21', 'A red crew neck picks up the seal on the Ink High.'),
      buildText(
        'tip',
        'Wash water-based prints inside out in cold water and dry them in the shade. They soften evenly instead of cracking.',
      ),
    ],
  },
  {
    key: 'night',
    title: 'Loud after dark',
    subtitle:
      'Tiger orange and dusk violet are taking over Euljiro. Here is how to keep them in hand.',
    coverArtwork: 'articles/cover-3.webp',
    publication: { hoursAgo: 200, likeCount: 542 },
    collabKeys: ['tiger-hoodie', 'violet-puffer', 'tiger-high', 'tiger-beanie', 'summit-trail'],
    blocks: [
      buildText(
        'paragraph',
        'Seoul’s winter uniform is a long black puffer, and by day it still rules the subway. But when the print shops of Euljiro pull down their shutters and the bars upstairs switch on, another palette comes out. Under neon, black disappears. Orange and violet glow.',
      ),
      buildOutfit('03', 'Lilac track pants cool down the sleeves of the Tiger Hoodie.'),
      buildText('heading', 'Start at the edges'),
      buildText(
        'paragraph',
        'If your wardrobe is all black, you already own the best background there is. Add color at the head or the feet first, where a little reads as a decision. A beanie and a shoe in the same orange will frame everything in between.',
      ),
      { type: 'collab', collabKey: 'tiger-beanie' },
      {
        type: 'quote',
        text: 'The tiger in folk paintings was never frightening. He is the funniest one in the room.',
        attribution: 'Pixel Tiger',
      },
      buildText('heading', 'Then commit'),
      buildText(
        'paragraph',
        'When you are ready for a whole jacket, keep the shape simple and the rest pale. Violet over white looks fresh where violet over black looks heavy, and it photographs far better at one in the morning.',
      ),
      buildOutfit('19', 'The Violet Puffer with nothing but white.'),
      buildText(
        'tip',
        'Wearing two bright colors? Give one of them four times the area of the other. Equal halves look like a team kit.',
      ),
    ],
  },
  {
    key: 'moon',
    title: '달항아리처럼 입는 법',
    subtitle: '덜어낼수록 깊어지는 겨울 화이트. 백자의 흰색과 청자의 비색에서 힌트를 얻었어요.',
    coverArtwork: 'articles/cover-4.webp',
    publication: { hoursAgo: 100, likeCount: 467 },
    collabKeys: ['moon-knit', 'moon-crossbody', 'celadon-court', 'moon-runner'],
    blocks: [
      buildText(
        'paragraph',
        '달항아리를 오래 들여다보면 흰색이 한 가지가 아니라는 걸 알게 돼요. 어깨는 우윳빛이고, 그늘은 푸르스름하고, 굽 가까이에는 누런 기가 돌죠. 겨울에 흰옷을 입는 요령도 같아요. 톤을 맞추려 애쓰지 말고 조금씩 다른 흰색을 겹쳐 보세요.',
      ),
      buildText('heading', '색 대신 질감을 바꿔요'),
      buildText(
        'paragraph',
        '보송한 울, 빳빳한 코튼, 매끈한 가죽. 소재가 세 가지만 돼도 올 화이트는 밋밋하지 않아요. 그래도 허전하다면 얼굴 가까이에 비색을 한 겹 올려 보세요. 회색이 섞인 옥빛이라 민트보다 차분하고 어떤 흰색과도 잘 어울려요.',
      ),
      buildOutfit('15', '화이트 팬츠에 옥빛 니트, 그리고 달처럼 둥근 크로스백.'),
      { type: 'collab', collabKey: 'moon-knit' },
      {
        type: 'quote',
        text: '위아래를 따로 빚어 붙이니 완벽한 원이 될 수 없어요. 그래서 오래 봐도 질리지 않죠.',
        attribution: 'Moonjar',
      },
      buildText('heading', '실루엣은 둥글고 넉넉하게'),
      buildText(
        'paragraph',
        '어깨선이 흘러내리는 니트에 밑단으로 갈수록 좁아지는 팬츠를 입으면 항아리의 곡선이 그대로 나와요. 신발은 낮고 단정한 코트화가 좋아요. 작은 굽이 큰 몸체를 받치듯 전체가 가벼워 보이거든요.',
      ),
      buildOutfit('04', '코발트 스커트와 셀라돈 코트. 청화백자에서 빌려 온 배색이에요.'),
      buildText(
        'tip',
        '밝은 스웨이드는 신기 전날 방수 스프레이를 얇게 두 번 뿌려 주세요. 눈길을 걸은 날엔 완전히 말린 뒤에 솔질해야 얼룩이 번지지 않아요.',
      ),
    ],
  },
  {
    key: 'dancheong',
    title: 'Seoul motifs: look up',
    subtitle: 'The five colors under the palace eaves are this winter’s most wearable pattern.',
    coverArtwork: 'articles/cover-2.webp',
    publication: { hoursAgo: 30, likeCount: 689 },
    collabKeys: ['dancheong-varsity', 'dancheong-knit', 'dancheong-court', 'dancheong-cap'],
    blocks: [
      buildText(
        'paragraph',
        'Walk along a palace wall and everything is gray: stone, tile, winter sky. Then you pass under a gate, look up, and the rafters are a riot of green, red, blue, yellow and white. Dancheong began as a way to protect timber. It also happens to be a master class in where to put color.',
      ),
      buildText('heading', 'Pattern belongs at the ends'),
      buildText(
        'paragraph',
        'The painters decorate the ends of a beam and leave its long middle plain green. The best pieces of the season do the same, with a band at the sleeve or a yoke at the neck and calm cloth everywhere else. Your job is only to avoid interrupting.',
      ),
      buildOutfit(
        '05',
        'The Dancheong Varsity with canvas work pants, along the wall of Deoksugung.',
      ),
      { type: 'collab', collabKey: 'dancheong-varsity' },
      {
        type: 'quote',
        text: 'People remember five colors. But most of the building is one quiet green.',
        attribution: 'Dancheong Lab',
      },
      buildText('heading', 'Green above, earth below'),
      buildText(
        'paragraph',
        'A palace is colored like a pine tree, with green overhead and red-brown columns beneath. Borrow that order and it is hard to go wrong: a green jacket or a patterned knit on top, then tan, rust or brown to the floor. Cream sneakers stand in for the stone base.',
      ),
      buildOutfit('23', 'A pleated skirt repeats one green from the yoke of the Dancheong Knit.'),
      buildText(
        'tip',
        'Pick one color from the pattern and repeat it once, as a solid. Skip the scarf: a yoke needs an open neckline.',
      ),
    ],
  },
  {
    key: 'patchwork',
    title: 'Nothing goes to waste',
    subtitle: 'How jogakbo, the art of the leftover scrap, became the pattern of the season.',
    coverArtwork: 'articles/cover-1.webp',
    publication: { hoursAgo: 5, likeCount: 214 },
    collabKeys: ['patchwork-runner', 'patchwork-tote', 'boro-wide-jeans', 'patchwork-hoodie'],
    blocks: [
      buildText(
        'paragraph',
        'Long before anyone said upcycling, Korean households kept a basket of scraps. Whatever was left from a hanbok was trimmed square, joined with tiny raised stitches and turned into a wrapping cloth. Nobody drew a plan. The pattern was whatever the year had left behind.',
      ),
      buildText(
        'paragraph',
        'This winter those squares are all over Seongsu, on sneakers, totes and the knees of wide jeans. The appeal is easy to explain: in a queue of two hundred people wearing the same release, no two pieces match.',
      ),
      buildOutfit('01', 'A long oatmeal coat gives the Patchwork Tote a plain wall to hang on.'),
      buildText('heading', 'One patched piece at a time'),
      buildText(
        'paragraph',
        'Patchwork is already an outfit’s worth of color, so let it be the only pattern in sight. Undyed shades work best around it: oatmeal, ecru, raw indigo. They are the colors that the original cloths were backed with, and they make the brights look collected instead of busy.',
      ),
      { type: 'collab', collabKey: 'patchwork-runner' },
      {
        type: 'quote',
        text: 'We never choose the colors. We only choose which two sit next to each other.',
        attribution: 'Jogak Studio',
      },
      buildText('heading', 'If you must double up'),
      buildText(
        'paragraph',
        'Change the scale. Small, bright squares on a hoodie can live with large, tonal patches on denim, because the eye reads one as pattern and the other as texture. Two of the same size will argue all day.',
      ),
      buildOutfit('18', 'Small squares above, large patches below.'),
      buildText(
        'tip',
        'Find the smallest patch on the piece and match your socks or your T-shirt to it. The rarest color makes the best echo.',
      ),
    ],
  },
  {
    key: 'draft',
    title: 'Workwear, off the clock',
    subtitle: 'Double knees and duck canvas for people who mostly lift coffee.',
    coverArtwork: 'posts/outfit-16-1.webp',
    collabKeys: ['double-knee-pants', 'selvedge-bucket'],
    blocks: [
      buildText(
        'paragraph',
        'New canvas stands up by itself. Give it a month of commutes and it starts to keep a record of how you sit.',
      ),
      buildText('heading', 'Break them in slowly'),
      { type: 'collab', collabKey: 'double-knee-pants' },
      buildText('tip', 'Hem canvas only after its first wash. It loses about two centimeters.'),
    ],
  },
];
