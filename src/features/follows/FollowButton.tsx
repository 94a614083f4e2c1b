import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { useFollowMutation, type FollowTargetType } from '@/features/follows/queries';
import { useIsOnline } from '@/query/online';

interface FollowButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'style'> {
  type: FollowTargetType;
  target: { id: string; isFollowing: boolean };
  /** Identifies the target in the accessible name. */
  name: string;
}

export function FollowButton({
  type,
  target: { id, isFollowing },
  name,
  size = 'small',
  style,
}: FollowButtonProps): ReactElement {
  const { t } = useTranslation('follows');
  const isOnline = useIsOnline();
  const { mutate: setIsFollowing } = useFollowMutation(type, id);

  function toggleFollow(): void {
    playHaptic('toggle');
    setIsFollowing(!isFollowing);
  }

  return (
    <Button
      label={t(isFollowing ? 'following' : 'follow')}
      alternateLabel={t(isFollowing ? 'follow' : 'following')}
      aria-label={t(isFollowing ? 'followingName' : 'followName', { name })}
      variant={isFollowing ? 'secondary' : 'primary'}
      size={size}
      disabled={!isOnline}
      onPress={toggleFollow}
      style={style}
    />
  );
}
