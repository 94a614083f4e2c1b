import type { Translation } from '@/i18n/types';

export const discover: Translation<'discover'> = {
  title: '둘러보기',
  collabsOf: '{{name}}의 콜라보',
  postsOf: '{{name}}님의 게시물',
  filters: { all: '전체', brand: '브랜드', creator: '크리에이터', member: '회원' },
  searchMembers: '닉네임 검색',
  suggestions: '추천 회원',
  brands: '브랜드와 크리에이터',
  reasons: {
    collab: {
      single: '{{name}} 착용',
      several: '{{name}} 외 {{otherCount}}개 착용',
    },
    brand: {
      single: '{{name}} 함께 팔로우',
      several: '{{name}} 외 {{otherCount}}곳 함께 팔로우',
    },
    recentPost: '최근 스타일을 올렸어요',
  },
  noSuggestions: {
    title: '아직 추천할 회원이 없어요',
    message: '브랜드를 팔로우하고 게시물에 콜라보를 태그하면 취향이 비슷한 회원을 찾아 드려요.',
    action: '브랜드 둘러보기',
  },
};
