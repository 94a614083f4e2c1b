import type { Translation } from '@/i18n/types';

export const brands: Translation<'studio'>['brands'] = {
  title: '브랜드',
  new: '새 브랜드',
  empty: { title: '아직 브랜드가 없어요', message: '등록하면 회원이 바로 팔로우할 수 있어요.' },
  editProfile: '프로필 수정',
  created: '등록했어요. 권한 메뉴에서 매니저를 지정해 주세요.',
  form: {
    logo: '로고',
    cover: '커버',
    name: '이름',
    namePlaceholder: '브랜드 또는 크리에이터 이름',
    kind: '유형',
    bio: '소개',
    bioPlaceholder: '프로필에 보여 줄 소개를 적어 주세요',
    aliases: '다른 표기',
    aliasesHint: '한글 이름처럼 검색에 함께 쓰일 표기를 쉼표로 구분해 주세요.',
  },
};

export const categories: Translation<'studio'>['categories'] = {
  title: '카테고리',
  summary: '상품 종류와 사이즈, 노출 순서',
  new: '새 카테고리',
  edit: '카테고리 수정',
  empty: { title: '카테고리가 없어요', message: '콜라보와 판매글을 올리려면 먼저 만들어 주세요.' },
  noSizes: '사이즈 없음',
  sizeRange: '{{range}} · 사이즈 {{total, number}}개',
  deleted: '카테고리를 삭제했어요',
  delete: {
    label: '카테고리 삭제',
    title: '카테고리를 삭제할까요?',
    message: '되돌릴 수 없어요. 사용 중인 카테고리는 삭제되지 않아요.',
  },
  order: { title: '순서 변경', save: '순서 저장', hint: '회원에게 이 순서대로 보여요.' },
  form: {
    name: '영문 이름',
    namePlaceholder: '예: Knitwear',
    nameKo: '한글 이름',
    nameKoPlaceholder: '예: 니트',
    sizes: '사이즈',
    sizesHint: '보여 줄 순서대로 쉼표로 구분해 주세요.',
  },
};

export const roles: Translation<'studio'>['roles'] = {
  title: '권한',
  summary: '운영진과 담당 업무',
  add: '운영진 추가',
  edit: '권한 수정',
  save: '권한 저장',
  saved: '권한을 변경했어요',
  member: '일반 회원',
  managerOf: '{{name}} 매니저',
  brand: '담당 브랜드',
  brandRequired: '담당할 브랜드를 선택해 주세요.',
  names: {
    brand_manager: '브랜드 매니저',
    editor: '에디터',
    moderator: '운영자',
    admin: '관리자',
  },
  descriptions: {
    brand_manager: '담당 브랜드의 콜라보와 이벤트',
    editor: '아티클, 추천, 배너',
    moderator: '신고와 이의 신청',
    admin: '브랜드, 카테고리, 권한',
  },
  picker: {
    title: '회원 선택',
    search: '닉네임으로 검색',
    empty: {
      title: '회원을 찾지 못했어요',
      message: '가입을 마친 회원에게만 권한을 줄 수 있어요.',
    },
  },
};
