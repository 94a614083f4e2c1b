import type { Translation } from '@/i18n/types';

export const collabs: Translation<'collabs'> = {
  limited: '한정판',
  drops: '{{date}} 발매',
  released: '{{date}} 발매',
  priceUnknown: '가격 미정',
  picker: {
    title: '콜라보 선택',
    search: '상품명, 브랜드 검색',
    none: { title: '아직 콜라보가 없어요', message: '공개된 콜라보만 선택할 수 있어요.' },
    noResults: {
      title: '검색 결과가 없어요',
      message: '상품명이나 브랜드 이름으로 검색해 보세요.',
    },
  },
  detail: {
    about: '콜라보 소개',
    release: '발매일',
    retailPrice: '발매가',
    remind: '알림 받기',
    reminderOn: '알림 받는 중',
    shop: '구매하러 가기',
    preview: {
      draft: '초안 미리보기예요. 파트너 매니저만 볼 수 있어요.',
      scheduled: '미리보기예요. {{date}}에 공개돼요.',
      unpublished: '비공개 상태예요. 파트너 매니저만 볼 수 있어요.',
    },
  },
};
