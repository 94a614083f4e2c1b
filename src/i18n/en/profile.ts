export const profile = {
  title: 'My page',
  profileTitle: 'Profile',
  posts: 'Posts',
  listings: 'Listings',
  reviews: 'Reviews',
  followsYou: 'Follows you',
  viewProfile: 'View public profile',
  discover: 'Discover brands and members',
  settings: 'Settings',
  myTabs: { posts: 'My posts', liked: 'Liked', listings: 'Listings', entries: 'Entries' },
  follows: { followers: 'Followers', following: 'Following', brands: 'Brands' },
  edit: {
    title: 'Edit profile',
    bio: 'Bio',
    bioPlaceholder: 'What do you wear and collect?',
    saved: 'Profile saved',
  },
  liked: {
    post: { label: 'Posts', emptyTitle: 'No liked posts', browse: 'Browse Style' },
    collab: { label: 'Collabs', emptyTitle: 'No liked collabs', browse: 'Browse collabs' },
    article: { label: 'Articles', emptyTitle: 'No liked articles', browse: 'Browse Picks' },
    emptyMessage: 'Tap a heart to keep it here. Only you see this list.',
  },
  empty: {
    posts: {
      title: 'No posts yet',
      message: 'New outfits from members you follow appear on Home.',
      ownMessage: 'Show how you wear your favorite collabs.',
      action: 'Share an outfit',
    },
    listings: {
      title: 'Nothing for sale',
      message: 'Items appear here when this member lists them.',
      ownMessage: 'Pass on the pieces you no longer wear.',
      action: 'Sell an item',
    },
    followers: {
      title: 'No followers yet',
      ownMessage: 'Members with your taste find you through your outfits.',
      action: 'Share an outfit',
    },
    following: {
      title: 'No members followed',
      ownMessage: 'Follow members to see their outfits on Home.',
      action: 'Find members',
    },
    brands: {
      title: 'No brands followed',
      ownMessage: 'Follow brands and creators to hear about their drops first.',
      action: 'Discover brands',
    },
  },
} as const;
