import type { Translation } from '@/i18n/types';

export const picks: Translation<'picks'> = {
  title: '추천',
  pauseBanners: '배너 멈추기',
  playBanners: '배너 재생하기',
  discountLabel: '{{title}}, {{discountPct}}% 할인, {{price}}, 정가 {{originalPrice}}',
  endsOn: '{{date}} 종료',
  rankLabel: '{{rank}}위, {{title}}',
  risingPeriod: '최근 72시간 좋아요·조회 기준',
  risingRule: '최근 72시간의 좋아요와 조회 수를 더한 순위예요. 매시간 업데이트돼요.',
  inactive: '회원에게 보이지 않아요',
  empty: {
    title: '에디터가 추천 상품을 고르고 있어요',
    message: '브랜드를 팔로우하고 콜라보 소식을 먼저 받아 보세요.',
    action: '브랜드 둘러보기',
  },
  emptySection: {
    title: '지금은 상품이 없어요',
    message: '이전 화면에서 새로운 추천을 확인해 보세요.',
  },
};
