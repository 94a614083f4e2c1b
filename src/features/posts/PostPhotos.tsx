import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PostCard } from '@/api/generated/types.gen';
import type { PhotoSize } from '@/components/ui/Photo';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { getFrameRatio } from '@/features/posts/frameRatio';
import { usePostLike } from '@/features/posts/usePostLike';

interface PostPhotosProps {
  post: PostCard;
  size?: PhotoSize;
  onPhotoPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The carousel of a post. A double tap likes the post and never removes a like. */
export function PostPhotos({ post, size, onPhotoPress, style }: PostPhotosProps): ReactElement {
  const likeToggle = usePostLike(post);

  function likePost(): void {
    if (!post.isLiked) likeToggle.onPress();
  }

  return (
    <PhotoCarousel
      // Resets the scroll position when a list recycles the cell.
      key={post.id}
      photos={post.photos}
      size={size}
      onPhotoPress={onPhotoPress}
      onLike={likeToggle.disabled ? undefined : likePost}
      style={[{ aspectRatio: getFrameRatio(post) }, style]}
    />
  );
}
