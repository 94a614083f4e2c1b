import Heart from 'lucide-react-native/icons/heart';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { useLikeMutation, type LikeTargetType } from '@/features/likes/queries';
import { useIsOnline } from '@/query/online';

interface LikeButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'size' | 'style'
> {
  type: LikeTargetType;
  target: { id: string; isLiked: boolean };
  /** Identifies the target in the accessible name. */
  name: string;
}

export function LikeButton({
  type,
  target: { id, isLiked },
  name,
  ...buttonProps
}: LikeButtonProps): ReactElement {
  const { t } = useTranslation('likes');
  const isOnline = useIsOnline();
  const { mutate: setIsLiked } = useLikeMutation(type, id);

  function toggleLike(): void {
    playHaptic('toggle');
    setIsLiked(!isLiked);
  }

  return (
    <IconButton
      icon={Heart}
      label={t(isLiked ? 'unlike' : 'like', { name })}
      isActive={isLiked}
      disabled={!isOnline}
      onPress={toggleLike}
      {...buttonProps}
    />
  );
}
