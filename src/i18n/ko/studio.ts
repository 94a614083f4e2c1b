import { brands, categories, roles } from '@/i18n/ko/studio/admin';
import { claims } from '@/i18n/ko/studio/claims';
import { collabs } from '@/i18n/ko/studio/collabs';
import { articles, conflict, picks } from '@/i18n/ko/studio/editorial';
import { events } from '@/i18n/ko/studio/events';
import { home } from '@/i18n/ko/studio/home';
import type { Translation } from '@/i18n/types';

export const studio: Translation<'studio'> = {
  home,
  collabs,
  events,
  claims,
  articles,
  picks,
  conflict,
  brands,
  categories,
  roles,
  manage: '스튜디오에서 관리',
  saved: '저장했어요',
  saveAndPreview: '저장하고 미리보기',
  draftDeleted: '초안을 삭제했어요',
  notNow: '다음에',
  otherBrand: '다른 브랜드가 관리하는 항목이에요.',
  moveUp: '{{name}} 위로 이동',
  moveDown: '{{name}} 아래로 이동',
  preview: { title: '회원에게 보이는 모습', openPage: '상세 화면 보기' },
  schedule: {
    open: '예약',
    change: '예약 변경',
    publishAt: '공개 일시',
    submit: '예약하기',
  },
  filter: { label: '상태', all: '전체', noMatches: '해당하는 항목이 없어요', showAll: '전체 보기' },
  list: {
    tooMany: '최대 {{max, number}}개까지 입력할 수 있어요.',
    itemTooLong: '쉼표로 구분해서 하나에 {{max, number}}자 이내로 입력해 주세요.',
  },
};
