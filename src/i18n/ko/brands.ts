import type { Translation } from '@/i18n/types';

export const brands: Translation<'brands'> = {
  kinds: { brand: '브랜드', creator: '크리에이터' },
  search: '브랜드, 크리에이터 검색',
  noResults: { title: '검색 결과가 없어요', message: '한글이나 영문 이름으로 다시 검색해 보세요.' },
  none: {
    title: '아직 브랜드가 없어요',
    message: '브랜드와 크리에이터가 합류하면 여기에서 볼 수 있어요.',
  },
  pickerTitle: '브랜드·크리에이터 선택',
  page: {
    collabs: '콜라보',
    empty: {
      title: '아직 콜라보가 없어요',
      message: '새 콜라보가 공개되면 팔로워에게 가장 먼저 알려 드려요.',
    },
  },
};
