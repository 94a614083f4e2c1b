import type { Translation } from '@/i18n/types';

export const search: Translation<'search'> = {
  placeholder: '콜라보, 브랜드, 스타일 검색',
  categories: '카테고리',
  newCollabs: '새로 나온 콜라보',
  tabs: { collabs: '콜라보', brands: '브랜드', posts: '게시물', listings: '상품', users: '회원' },
  recent: {
    title: '최근 검색어',
    empty: '최근 검색어가 없어요',
    clear: '전체 삭제',
    cleared: '최근 검색어를 삭제했어요',
    remove: '{{query}} 삭제',
  },
  noResults: {
    collabs: {
      title: '‘{{query}}’에 맞는 콜라보가 없어요',
      message: '상품, 브랜드, 카테고리 이름으로 검색하거나 다른 탭을 확인해 보세요.',
    },
    brands: {
      title: '‘{{query}}’에 맞는 브랜드가 없어요',
      message: '한글이나 영문으로 바꿔서 검색해 보세요.',
    },
    posts: {
      title: '‘{{query}}’에 맞는 게시물이 없어요',
      message: '본문에 있는 단어나 태그한 콜라보 이름으로 검색해 보세요.',
    },
    listings: {
      title: '‘{{query}}’에 맞는 상품이 없어요',
      message: '콜라보 탭에서 찾아 알림을 설정하면 상품이 올라올 때 알려 드려요.',
    },
    users: {
      title: '‘{{query}}’에 맞는 회원이 없어요',
      message: '닉네임을 확인하거나 일부만 입력해 보세요.',
    },
  },
};
