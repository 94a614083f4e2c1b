import type { Translation } from '@/i18n/types';

export const legal: Translation<'legal'> = {
  terms: '이용약관',
  privacy: '개인정보 처리방침',
  community: '커뮤니티 운영정책',
  reviews: '후기 운영정책',
  contact: '고객센터',
  sendEmail: '이메일로 문의하기',
  noMailApp: '메일 앱을 열 수 없어요. {{email}} 주소로 보내 주세요.',
};
