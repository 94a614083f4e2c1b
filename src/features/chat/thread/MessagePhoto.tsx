import type { ReactElement } from 'react';

import type { Image } from '@/api/generated/types.gen';
import { getAspectRatio, Photo } from '@/components/ui/Photo';
import { showPhotoViewer } from '@/components/ui/PhotoViewer';
import { Pressable } from '@/components/ui/Pressable';
import { messageStyles } from '@/features/chat/thread/Bubble';
import { useImageHeaders } from '@/features/chat/thread/useImageHeaders';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.8;

interface MessagePhotoProps {
  image: Image;
  label: string;
  onLongPress: (() => void) | undefined;
}

export function MessagePhoto({ image, label, onLongPress }: MessagePhotoProps): ReactElement {
  const headers = useImageHeaders();
  const aspectRatio = Math.min(Math.max(getAspectRatio(image), MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <Pressable
      aria-label={label}
      onPress={() => showPhotoViewer({ photos: [image], headers })}
      onLongPress={onLongPress}
    >
      <Photo photo={image} headers={headers} style={[messageStyles.photo, { aspectRatio }]} />
    </Pressable>
  );
}
