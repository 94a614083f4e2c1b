import type { Translation } from '@/i18n/types';

export const moderation: Translation<'moderation'> = {
  reasons: {
    spam: { label: '스팸', description: '광고나 도배예요' },
    scam: { label: '사기', description: '허위 거래, 피싱, 사칭이 의심돼요' },
    counterfeit: { label: '가품', description: '가품이거나 사진을 도용했어요' },
    abuse: { label: '욕설·비방', description: '괴롭힘, 혐오, 성적인 내용이 있어요' },
    other: { label: '기타', description: '그 밖에 운영정책에 어긋나요' },
  },
  report: {
    action: '신고하기',
    title: {
      post: '게시물 신고',
      comment: '댓글 신고',
      listing: '판매글 신고',
      user: '회원 신고',
      message: '메시지 신고',
      review: '후기 신고',
      reply: '답글 신고',
    },
    anonymity: '신고자는 상대방에게 공개되지 않아요.',
    chatDisclosure:
      '신고자는 상대방에게 공개되지 않아요. 운영자가 이 메시지와 직전 메시지 10개를 확인해요.',
    reason: '신고 사유',
    details: '상세 내용',
    detailsPlaceholder: '검토에 도움이 될 내용을 적어 주세요',
    submit: '신고 접수',
    sent: '신고가 접수됐어요. 운영자가 곧 확인해요.',
    alreadyReviewed: '이미 검토가 끝난 신고예요.',
  },
  hidden: {
    title: {
      post: '숨김 처리되어 나에게만 보이는 게시물이에요',
      comment: '숨김 처리되어 나에게만 보이는 댓글이에요',
      listing: '숨김 처리되어 나에게만 보이는 판매글이에요',
      user: '프로필과 게시물, 댓글, 판매글이 숨김 처리됐어요',
      message: '숨김 처리되어 나에게만 보이는 메시지예요',
      review: '숨김 처리된 후기예요. 별점은 그대로 반영돼요',
      reply: '숨김 처리되어 나에게만 보이는 답글이에요',
    },
    unknownReason: '운영정책에 어긋날 수 있어요.',
    automaticReason: '‘{{reason}}’ 등의 사유로 신고가 여러 건 접수돼 운영자가 검토할 예정이에요.',
    moderatorReason: '사유: {{reason}}',
  },
  hiddenContent: {
    title: '숨김 처리된 내용',
    label: '내가 작성한 내용',
    photo: '사진',
    lifted: {
      title: '이의 신청할 내용이 없어요',
      message: '다시 공개됐거나 삭제된 내용이에요.',
    },
  },
  appeal: {
    action: '이의 신청',
    title: '이의 신청하기',
    message: '운영자가 다시 검토해요. 한 번만 신청할 수 있으니 필요한 내용을 모두 적어 주세요.',
    text: '잘못된 조치라고 생각하는 이유',
    placeholder: '다시 확인해야 할 내용을 적어 주세요',
    submit: '신청하기',
    sent: '이의 신청이 접수됐어요',
    own: '내 이의 신청',
    states: {
      pending: '이의 신청을 검토하고 있어요.',
      accepted: '이의 신청이 받아들여졌어요.',
      rejected: '이의 신청이 받아들여지지 않았어요.',
    },
    response: '이의 신청이 받아들여지지 않았어요: {{response}}',
  },
  dispute: {
    action: '제가 한 거래가 아니에요',
    deadline: '{{deadline}}까지 이의 제기 가능',
    title: '거래 이의 제기',
    message:
      '운영자가 채팅의 최근 메시지 10개를 확인해요. 실제 거래가 아니면 무효 처리되고 후기도 삭제돼요.',
    details: '어떤 일이 있었나요?',
    placeholder: '예: 채팅만 하고 구매하지 않았어요',
    submit: '이의 제기하기',
    sent: '이의 제기가 접수됐어요',
    states: {
      open: { title: '이의 제기를 검토하고 있어요', message: '결과가 나오면 알려 드릴게요.' },
      actioned: { title: '이의 제기 검토가 끝났어요', message: '운영자가 필요한 조치를 했어요.' },
      dismissed: { title: '이의 제기 검토가 끝났어요', message: '거래는 그대로 유지돼요.' },
    },
  },
  suspension: {
    title: '이용이 정지된 계정이에요',
    message: '게시, 채팅, 거래, 래플 응모를 할 수 없고 프로필이 다른 회원에게 보이지 않아요.',
    reason: '정지 사유',
  },
};
