import type { Translation } from '@/i18n/types';

export const privacy: Translation<'privacy'> = {
  export: {
    label: '내 데이터 다운로드',
    description: '프로필과 활동 내역 (JSON 파일)',
    progress: '파일을 준비하고 있어요…',
  },
  deletion: {
    title: '회원 탈퇴',
    heading: '탈퇴 전에 확인해 주세요',
    introduction:
      '탈퇴하면 계정이 바로 삭제되고 모든 기기에서 로그아웃돼요. 삭제된 계정은 복구할 수 없어요.',
    suspensionWarning:
      '이용 정지 중에 탈퇴하면 다시 가입할 수 없어요. 이를 위해 이메일 주소를 단방향으로 암호화한 값을 보관해요.',
    deleted: {
      title: '삭제되는 정보',
      profile: '이메일 주소, 닉네임, 프로필',
      content: '게시물, 댓글, 판매글, 사진',
      entries: '응모 내역과 배송 정보. 아직 받지 않은 경품은 다음 순번에게 넘어가요.',
      activity: '좋아요, 팔로우, 저장한 상품, 알림',
    },
    retained: {
      title: '익명으로 남는 정보',
      reviews: '거래 후기, 완료된 거래의 상품명과 가격',
      messages: '상대방 채팅방에 있는 메시지 내용',
      tickets: '추첨 검증에 필요한 응모권 번호',
      reports: '신고된 콘텐츠의 사본(신고 처리 후 90일까지)',
    },
    acknowledgement: '되돌릴 수 없다는 점을 확인했어요',
    submit: '탈퇴하기',
    confirmation: {
      title: '정말 탈퇴할까요?',
      message: '바로 로그아웃되고 프로필, 게시물, 사진이 영구적으로 삭제돼요.',
      label: '탈퇴',
    },
    success: '탈퇴가 완료됐어요',
  },
};
