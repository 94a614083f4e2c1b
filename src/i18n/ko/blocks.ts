import type { Translation } from '@/i18n/types';

export const blocks: Translation<'blocks'> = {
  title: '차단 및 신고',
  unavailableMember: '볼 수 없는 회원',
  isBlocked: '차단 중',
  blockedOn: '{{date}} 차단',
  block: {
    label: '차단하기',
    title: '{{nickname}}님을 차단할까요?',
    message:
      '서로의 프로필, 게시물, 판매글, 채팅이 보이지 않고 팔로우도 해제돼요. 상대방에게는 알리지 않아요.',
    success: '차단했어요. 설정에서 해제할 수 있어요.',
  },
  unblock: {
    label: '차단 해제',
    labelFor: '{{nickname}} 차단 해제',
    title: '{{nickname}}님의 차단을 해제할까요?',
    message: '서로의 활동과 채팅이 다시 보여요. 팔로우는 복구되지 않아요.',
    success: '차단을 해제했어요',
  },
  blocked: {
    tab: '차단한 회원',
    hint: '차단한 회원과는 서로의 활동이 보이지 않고, 팔로우와 채팅도 할 수 없어요.',
    emptyTitle: '차단한 회원이 없어요',
    emptyMessage: '프로필, 게시물, 판매글, 채팅의 더보기 메뉴에서 차단할 수 있어요.',
  },
  partners: {
    tab: '최근 채팅 상대',
    hint: '최근 30일 동안 채팅한 회원은 채팅방이 사라져도 신고할 수 있어요.',
    emptyTitle: '최근에 채팅한 회원이 없어요',
  },
};
