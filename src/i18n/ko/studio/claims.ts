import type { Translation } from '@/i18n/types';

const commonStatuses = { pending: '신청 대기', declined: '포기', expired: '만료' };

export const claims: Translation<'studio'>['claims'] = {
  title: '당첨자',
  export: 'CSV 내보내기',
  empty: { title: '당첨자가 없어요', message: '추첨에서 뽑힌 당첨자가 여기에 표시돼요.' },
  statuses: {
    delivery: { ...commonStatuses, claimed: '발송 대기', fulfilled: '발송 완료' },
    pickup: { ...commonStatuses, claimed: '방문 대기', fulfilled: '수령 완료' },
  },
  overdue: '기한 지남',
  unknownWinner: '알 수 없는 회원',
  size: '{{size}} 사이즈',
  rank: '{{rank, number}}순위',
  promotedRank: '추가 당첨 {{rank, number}}순위',
  progress: {
    delivery: {
      fulfilled: '{{total, number}}건 중 {{fulfilled, number}}건 발송',
      claimed: '{{claimed, number}}건 대기',
    },
    pickup: {
      fulfilled: '{{total, number}}건 중 {{fulfilled, number}}건 수령',
      claimed: '{{claimed, number}}건 대기',
    },
    overdue: '{{overdue, number}}건 기한 지남',
  },
  details: {
    claimBy: '{{date}}까지 신청 가능',
    delivery: { deadline: '{{date}}까지 결제', fulfilled: '{{date}} 발송' },
    pickup: { deadline: '{{date}}까지 방문', fulfilled: '{{date}} 수령' },
    declined: '당첨자가 경품을 포기했어요.',
    notClaimed: '기한 안에 신청하지 않았어요.',
  },
  send: {
    label: '발송 처리',
    message: '{{name}}님에게 발송 알림이 가요.',
    purchaseMessage:
      'Twofold에서는 결제 여부를 알 수 없으니 {{name}}님의 결제를 먼저 확인해 주세요. 처리하면 발송 알림이 가요.',
    submit: '처리하고 알림 보내기',
    success: '발송 정보를 저장했어요',
  },
  tracking: {
    number: '운송장 번호',
    placeholder: '택배사와 운송장 번호',
    add: '운송장 입력',
    edit: '운송장 수정',
    message: '{{name}}님의 이벤트 화면에 표시돼요.',
    submit: '운송장 저장',
  },
  pickUp: {
    label: '수령 처리',
    title: '코드 없이 전달할까요?',
    message: '{{name}}님 본인이 맞는지 확인해 주세요. 수령 코드는 더 이상 쓸 수 없어요.',
    success: '수령 처리했어요',
  },
  expire: {
    label: '만료 처리',
    title: '만료 처리할까요?',
    message: '{{name}}님의 당첨이 취소되고 사유가 전달돼요. 경품은 다음 순번에게 넘어가요.',
    reason: '만료 사유',
    submit: '만료 처리하기',
    success: '만료 처리했어요',
  },
  redeem: {
    title: '수령 코드 확인',
    code: '수령 코드',
    hint: '당첨자의 이벤트 화면에 표시돼요.',
    invalid: '코드 12자리를 모두 입력해 주세요.',
    note: {
      title: '코드는 한 번만 쓸 수 있어요',
      message: '구매권이라면 결제를 받은 뒤 경품을 전달해 주세요.',
    },
    submit: '코드 사용',
    success: '경품을 전달해 주세요',
    redeemed: '확인 완료',
    another: '다른 코드 확인',
  },
};
