import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import type { IconComponent } from '@/components/ui/Icon';
import type { Action } from '@/components/ui/types';
import { useLikeMutation, type LikeTargetType } from '@/features/likes/queries';
import { useIsOnline } from '@/query/online';

export interface LikeOptions {
  type: LikeTargetType;
  target: { id: string; isLiked: boolean };
  /** Identifies the target in the accessible name. */
  name: string;
}

/** The props of a control that toggles a like. */
export interface LikeToggle extends Action {
  icon: IconComponent;
  isActive: boolean;
  disabled: boolean;
}

export function useLikeToggle({ type, target: { id, isLiked }, name }: LikeOptions): LikeToggle {
  const { t } = useTranslation('likes');
  const isOnline = useIsOnline();
  const { mutate: setIsLiked } = useLikeMutation(type, id);

  function toggleLike(): void {
    playHaptic('toggle');
    setIsLiked(!isLiked);
  }

  return {
    icon: Heart,
    label: t(isLiked ? 'unlike' : 'like', { name }),
    isActive: isLiked,
    disabled: !isOnline,
    onPress: toggleLike,
  };
}
