import type { Image } from '@/api/generated/types.gen';

import { buildId } from './id';

export function buildImage(overrides: Partial<Image> = {}): Image {
  const id = buildId();
  return {
    url: `http://media.test/${id}.jpg`,
    thumbnailUrl: `http://media.test/${id}-thumbnail.jpg`,
    width: 1200,
    height: 1500,
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    ...overrides,
  };
}
