import type { Translation } from '@/i18n/types';

export const collabs: Translation<'studio'>['collabs'] = {
  title: '콜라보',
  manage: '콜라보 관리',
  new: '새 콜라보',
  edit: '콜라보 수정',
  newEvent: '이 콜라보로 래플 열기',
  empty: {
    title: '아직 콜라보가 없어요',
    message: '콜라보를 공개하면 팔로워에게 바로 알림이 가요.',
    action: '콜라보 만들기',
  },
  statuses: { draft: '초안', scheduled: '예약됨', published: '공개 중', unpublished: '비공개' },
  statusMessages: {
    draft: '공개하기 전에는 파트너 매니저만 볼 수 있어요.',
    scheduled: '{{date}}에 공개돼요.',
    published: '{{date}}에 공개했어요.',
    unpublished: '다시 공개할 때까지 회원에게 보이지 않아요.',
  },
  notifiedCount: '{{total, number}}명에게 알림 발송',
  publishesAt: '{{date}} 공개',
  stats: { notified: '알림 받은 팔로워', likes: '좋아요' },
  partnerNotice:
    '{{name}}에서 관리하는 콜라보에 파트너로 등록되어 있어요. 잘못 등록됐다면 더보기 메뉴에서 내 브랜드를 뺄 수 있어요.',
  published: '콜라보를 공개했어요',
  detached: '콜라보에서 내 브랜드를 뺐어요',
  actions: {
    publish: {
      label: '지금 공개',
      title: '콜라보를 공개할까요?',
      message: '모든 파트너의 팔로워에게 바로 알림이 가요. 보낸 알림은 취소할 수 없어요.',
    },
    republish: {
      label: '다시 공개',
      title: '다시 공개할까요?',
      message: '회원에게 다시 보여요. 이미 받은 사람에게는 알림이 또 가지 않아요.',
    },
    unpublish: {
      label: '비공개로 전환',
      title: '비공개로 전환할까요?',
      message: '회원에게 더 이상 보이지 않고, 아직 보내지 않은 알림도 멈춰요.',
    },
    unschedule: {
      label: '예약 취소',
      title: '예약을 취소할까요?',
      message: '직접 공개할 때까지 회원에게 보이지 않아요.',
    },
    delete: {
      label: '초안 삭제',
      title: '초안을 삭제할까요?',
      message: '삭제한 사진과 내용은 되돌릴 수 없어요.',
    },
    detach: {
      label: '내 브랜드 빼기',
      title: '내 브랜드를 뺄까요?',
      message: '이 콜라보에 다시 추가할 수 없어요. 파트너가 하나만 남으면 비공개로 바뀌어요.',
    },
  },
  schedule: {
    title: '공개 예약',
    hint: '한국 시간 기준이에요. 공개되는 순간 팔로워에게 알림이 가요.',
    saved: '공개를 예약했어요',
  },
  form: {
    photos: '사진',
    photosHint: '첫 번째 사진이 대표 사진이에요.',
    title: '상품명',
    titlePlaceholder: '파트너 이름은 빼고 적어 주세요',
    partners: '파트너',
    partnersHint:
      '저장하면 각 파트너의 매니저에게 알림이 가요. 목록에 없는 파트너는 Twofold 관리자에게 등록을 요청해 주세요.',
    ownBrand: '내 브랜드',
    addPartner: '파트너 추가',
    removePartner: '{{name}} 빼기',
    partnerRequired: '함께한 브랜드나 크리에이터를 추가해 주세요.',
    category: '카테고리',
    releaseAt: '발매 일시',
    price: '발매가',
    limited: '한정판',
    limitedHint: '발매할 때 팔로워에게 알림을 한 번 더 보내요.',
    description: '소개',
    shopUrl: '구매 링크',
  },
};
