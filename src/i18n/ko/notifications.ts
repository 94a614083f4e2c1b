import type { Translation } from '@/i18n/types';

export const notifications: Translation<'notifications'> = {
  title: '알림',
  markAllRead: '모두 읽음',
  rowLabel: '{{body}}, {{time}}',
  unreadRowLabel: '읽지 않음: {{body}}, {{time}}',
  retention: '알림은 90일 동안 보관돼요.',
  empty: {
    title: '아직 알림이 없어요',
    message: '브랜드와 크리에이터를 팔로우하면 새 소식을 가장 먼저 알려 드려요.',
    action: '둘러보기',
  },
  prompt: {
    titles: {
      follow: '새 소식을 먼저 받아 보세요',
      entry: '당첨되면 바로 알려 드릴게요',
      reminder: '시간 맞춰 알려 드릴게요',
      listingAlert: '상품이 올라오면 바로 알려 드릴게요',
    },
    message: '이런 알림을 보내 드려요.\n설정에서 종류별로 끌 수 있어요.',
    deniedMessage: 'Twofold 알림이 꺼져 있어요. 휴대폰 설정에서 알림을 켜 주세요.',
    collabs: { title: '새 콜라보와 발매', subtitle: '팔로우한 브랜드와 크리에이터 소식' },
    events: { title: '이벤트와 당첨 결과', subtitle: '응모 시작부터 당첨 발표까지' },
    activity: { title: '채팅과 활동', subtitle: '메시지, 거래, 좋아요, 댓글' },
    allow: '알림 켜기',
    dismiss: '나중에',
  },
  reminders: {
    release: '{{title}} 발매가 시작됐어요',
    event_open: '{{title}} 응모가 시작됐어요',
    event_result: '{{title}} 발표 시간이에요. 결과를 확인해 보세요.',
  },
  settings: {
    title: '알림 설정',
    denied: {
      title: '기기 알림이 꺼져 있어요',
      message: '앱에서는 계속 확인할 수 있어요. 푸시 알림을 받으려면 설정에서 허용해 주세요.',
    },
    undetermined: {
      title: '아직 알림을 켜지 않았어요',
      message: '알림을 허용하면 발매와 당첨 소식을 바로 받을 수 있어요.',
    },
    groups: {
      collabs: '콜라보',
      events: '이벤트',
      community: '커뮤니티',
      market: '마켓',
      account: '계정',
    },
    hint: '알림을 끄면 푸시가 오지 않아요. 새 콜라보를 제외한 알림은 목록에서 계속 볼 수 있어요.',
    kinds: {
      new_collab: { title: '새 콜라보', subtitle: '팔로우한 브랜드와 크리에이터 소식' },
      release: { title: '발매', subtitle: '한정판 콜라보가 발매될 때' },
      event_open: { title: '응모 시작', subtitle: '이벤트 응모가 열릴 때' },
      event_result: { title: '당첨 결과와 경품', subtitle: '추첨 결과, 수령 기한, 배송 안내' },
      like: { title: '좋아요', subtitle: '내 게시물이 좋아요를 받을 때' },
      comment: { title: '댓글', subtitle: '내 게시물에 댓글이 달릴 때' },
      follow: { title: '새 팔로워', subtitle: '누군가 나를 팔로우할 때' },
      chat: { title: '채팅', subtitle: '구매자와 판매자의 메시지' },
      trade: { title: '거래와 후기', subtitle: '거래 완료와 새 후기' },
      listing_alert: { title: '매물 알림', subtitle: '찾던 매물 등록과 가격 인하' },
      moderation: { title: '운영 안내', subtitle: '내 콘텐츠와 계정에 대한 조치' },
    },
  },
};
