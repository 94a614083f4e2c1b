import type { Translation } from '@/i18n/types';

export const home: Translation<'studio'>['home'] = {
  stats: { followers: '팔로워', entries: '누적 응모', delivered: '경품 전달률' },
  pendingTasks: '지금 할 일',
  create: {
    title: '새로 만들기',
    collab: { title: '새 콜라보', subtitle: '팔로워에게 새 상품을 알려요' },
    event: { title: '새 이벤트', subtitle: '래플이나 증정 이벤트를 열어요' },
    article: { title: '새 아티클', subtitle: '트렌드와 스타일링을 소개해요' },
    brand: { title: '새 브랜드', subtitle: '회원이 팔로우할 브랜드나 크리에이터를 등록해요' },
    category: { title: '새 카테고리', subtitle: '상품 종류와 사이즈를 정해요' },
  },
  setup: {
    title: '첫 콜라보를 준비해 볼까요?',
    firstBrand: {
      message: '브랜드나 크리에이터를 둘 이상 등록하고, 권한 메뉴에서 매니저를 지정해 주세요.',
      action: '브랜드 등록하기',
    },
    secondBrand: {
      message: '콜라보에는 파트너가 둘 이상 필요해요. 브랜드나 크리에이터를 하나 더 등록해 주세요.',
      action: '하나 더 등록하기',
    },
    manager: {
      message: '콜라보는 브랜드 매니저가 공개해요. 다른 회원이나 나를 매니저로 지정해 주세요.',
      action: '매니저 지정하기',
    },
  },
};
