import type { ReactElement } from 'react';

import { Photo, type PhotoSource } from '@/components/ui/Photo';
import { radii } from '@/theme/tokens';

interface ThumbnailProps {
  photo: PhotoSource | null | undefined;
  size?: number;
}

/** The square product photo at the start of a row. */
export function Thumbnail({ photo, size = 56 }: ThumbnailProps): ReactElement {
  return (
    <Photo photo={photo} style={{ width: size, height: size, borderRadius: radii.thumbnail }} />
  );
}
