import type { Translation } from '@/i18n/types';

export const shell: Translation<'shell'> = {
  offline: '오프라인 상태예요',
  sessionExpired: '로그아웃됐어요. 다시 로그인해 주세요.',
  loadMoreFailed: '더 불러오지 못했어요.',
  goHome: '홈으로 가기',
  errors: {
    offline: '인터넷 연결을 확인하고 다시 시도해 주세요.',
    unexpected: '문제가 생겼어요. 다시 시도해 주세요.',
  },
  notFound: {
    title: '페이지를 찾을 수 없어요',
    message: '주소가 잘못됐거나 바뀐 것 같아요.',
  },
  recovery: {
    title: '문제가 생겼어요',
    message: '화면을 표시하지 못했어요. 임시 저장한 글은 그대로 있어요.',
  },
};
