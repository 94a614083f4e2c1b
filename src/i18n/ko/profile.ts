import type { Translation } from '@/i18n/types';

export const profile: Translation<'profile'> = {
  title: '마이페이지',
  profileTitle: '프로필',
  posts: '게시물',
  listings: '판매',
  reviews: '후기',
  followsYou: '나를 팔로우 중',
  viewProfile: '내 프로필 보기',
  discover: '브랜드와 회원 둘러보기',
  settings: '설정',
  myTabs: { posts: '내 게시물', liked: '좋아요', listings: '판매', entries: '응모' },
  stats: {
    posts_one: '게시물',
    posts_other: '게시물',
    followers_one: '팔로워',
    followers_other: '팔로워',
  },
  follows: { followers: '팔로워', following: '팔로잉', brands: '브랜드' },
  edit: {
    title: '프로필 수정',
    bio: '소개',
    bioPlaceholder: '즐겨 입는 옷이나 모으는 아이템을 알려 주세요',
    saved: '프로필을 저장했어요',
  },
  liked: {
    post: { label: '게시물', emptyTitle: '좋아요한 게시물이 없어요', browse: '스타일 둘러보기' },
    collab: { label: '콜라보', emptyTitle: '좋아요한 콜라보가 없어요', browse: '콜라보 둘러보기' },
    article: { label: '아티클', emptyTitle: '좋아요한 아티클이 없어요', browse: '아티클 둘러보기' },
    emptyMessage: '하트를 누르면 여기에 모여요. 이 목록은 나만 볼 수 있어요.',
  },
  empty: {
    posts: {
      title: '아직 게시물이 없어요',
      message: '팔로우한 회원의 새 스타일은 홈에서 볼 수 있어요.',
      ownMessage: '아끼는 콜라보를 어떻게 입는지 보여 주세요.',
      action: '스타일 올리기',
    },
    listings: {
      title: '판매 중인 상품이 없어요',
      message: '상품을 올리면 여기에서 볼 수 있어요.',
      ownMessage: '안 입는 아이템에 새 주인을 찾아 주세요.',
      action: '판매하기',
    },
    followers: {
      title: '아직 팔로워가 없어요',
      ownMessage: '스타일을 올리면 취향이 비슷한 회원이 찾아와요.',
      action: '스타일 올리기',
    },
    following: {
      title: '팔로우한 회원이 없어요',
      ownMessage: '회원을 팔로우하면 홈에서 새 스타일을 볼 수 있어요.',
      action: '회원 둘러보기',
    },
    brands: {
      title: '팔로우한 브랜드가 없어요',
      ownMessage: '브랜드와 크리에이터를 팔로우하고 발매 소식을 먼저 받아 보세요.',
      action: '브랜드 둘러보기',
    },
  },
};
