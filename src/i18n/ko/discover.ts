import type { Translation } from '@/i18n/types';

export const discover: Translation<'discover'> = {
  title: '둘러보기',
  collabsOf: '{{name}}의 콜라보',
  filters: { all: '전체', brand: '브랜드', creator: '크리에이터' },
};
