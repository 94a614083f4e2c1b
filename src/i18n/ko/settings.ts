import type { Translation } from '@/i18n/types';

export const settings: Translation<'settings'> = {
  title: '설정',
  groups: {
    preferences: '앱 설정',
    privacy: '개인정보와 안전',
    about: '서비스 정보',
    account: '계정',
  },
  notifications: '알림 설정',
  language: { title: '언어', system: '기기 설정', en: 'English', ko: '한국어' },
  appearance: { title: '화면 테마', system: '기기 설정', light: '라이트', dark: '다크' },
  version: '앱 버전',
  email: '이메일',
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    message: '이 기기에 임시 저장한 글과 최근 검색어가 삭제돼요.',
  },
};
