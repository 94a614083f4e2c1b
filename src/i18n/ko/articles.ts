import type { Translation } from '@/i18n/types';

export const articles: Translation<'articles'> = {
  title: '에디토리얼',
  masthead: 'Twofold Editorial',
  byline: '에디터 {{name}}',
  staffAuthor: 'Twofold',
  readingTime: '{{minutes, number}}분 분량',
  stylingTip: '스타일링 팁',
  enlargePhoto: '사진 크게 보기',
  thisArticle: '이 아티클',
  likeCount_one: '좋아요 {{count, number}}개',
  likeCount_other: '좋아요 {{count, number}}개',
  noLikes: '첫 좋아요를 남겨 보세요',
  linkedCollabs: '이 글에 나온 콜라보',
  readNext: '이어서 읽기',
  featuredIn: '에디토리얼에 소개됐어요',
  showMore: '아티클 더 보기',
  empty: {
    title: '첫 아티클을 준비 중이에요',
    message: '에디터가 전하는 트렌드와 스타일링 팁을 곧 만나 보세요.',
  },
};
