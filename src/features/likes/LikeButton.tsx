import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLikeToggle, type LikeOptions } from '@/features/likes/useLikeToggle';

type LikeButtonProps = LikeOptions &
  Pick<ComponentProps<typeof IconButton>, 'variant' | 'size' | 'style'>;

export function LikeButton({ type, target, name, ...buttonProps }: LikeButtonProps): ReactElement {
  const likeToggle = useLikeToggle({ type, target, name });
  return <IconButton {...likeToggle} {...buttonProps} />;
}
