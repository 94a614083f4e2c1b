import type { Translation } from '@/i18n/types';

export const trades: Translation<'trades'> = {
  title: '거래 내역',
  myReviews: '받은 후기',
  leaveReview: '후기 남기기',
  leaveReviewFor: '후기 남기기: {{title}}',
  viewTrade: '거래 내역 보기',
  tabs: { all: '전체', buyer: '구매', seller: '판매' },
  completedOn: { buyer: '{{date}} 구매', seller: '{{date}} 판매' },
  reviewState: { submitted: '후기 작성 완료', expired: '후기 기한 만료', voided: '무효' },
  empty: {
    all: {
      title: '아직 거래 내역이 없어요',
      message: '사고판 상품과 주고받은 후기가 여기에 모여요.',
      action: '마켓 둘러보기',
    },
    buyer: {
      title: '아직 구매한 상품이 없어요',
      message: '판매자가 거래를 완료하면 여기에 표시돼요.',
      action: '마켓 둘러보기',
    },
    seller: {
      title: '아직 판매한 상품이 없어요',
      message: '구매자와의 채팅에서 거래를 완료하면 여기에 표시돼요.',
      action: '판매하기',
    },
  },
  detail: {
    title: { buyer: '구매 내역', seller: '판매 내역' },
    partnerRole: { buyer: '판매자', seller: '구매자' },
    price: '거래 가격',
    completedAt: '거래 일시',
    chat: '채팅',
    writtenReview: '보낸 후기',
    receivedReview: '받은 후기',
    notReceived: '아직 받은 후기가 없어요. 도착하면 알려 드릴게요.',
    neverReceived: '받은 후기가 없어요.',
    expired: '후기를 남길 수 있는 14일이 지났어요.',
    voided: {
      title: '무효 처리된 거래예요',
      message: '거래 횟수에서 빠지고, 주고받은 후기도 삭제됐어요.',
    },
  },
  listingNotice: { buyer: '내가 구매한 상품이에요', seller: '내가 판매한 상품이에요' },
  completion: {
    action: '이 구매자와 거래 완료하기',
    pickBuyer: '누구와 거래했나요?',
    soldElsewhere: '다른 곳에서 판매했어요',
    title: '거래를 완료할까요?',
    price: '거래 가격',
    priceHint: '실제 거래한 가격을 입력해 주세요. 시세에 익명으로 반영돼요.',
    notice:
      '상품을 전달한 뒤에 완료해 주세요. 판매 완료로 바뀌고, 14일 동안 서로 후기를 남길 수 있어요. 완료하면 되돌릴 수 없어요.',
    submit: '거래 완료',
  },
  prices: {
    title: '최근 거래가',
    summary_one: '{{count, number}}건 · 중간값 {{median, won}}',
    summary_other: '{{count, number}}건 · 중간값 {{median, won}}',
    retail: '발매가 {{price, won}}',
    chart: '최근 거래가 그래프, 최저 {{min, won}}, 최고 {{max, won}}',
    comparison: {
      below: '시세보다 {{percent}}% 낮아요',
      above: '시세보다 {{percent, number}}% 높아요',
      equal: '시세와 같은 가격이에요',
    },
    lowPriceWarning: '가격이 지나치게 낮아요. 입금하기 전에 상품을 직접 확인하세요.',
    guide: {
      lowest: '최저가',
      median: '중간값',
      highest: '최고가',
      hint_one: '최근 거래 1건 기준이에요. 가격을 누르면 입력돼요.',
      hint_other: '최근 거래 {{count}}건 기준이에요. 가격을 누르면 입력돼요.',
    },
  },
};
