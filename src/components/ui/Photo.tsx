import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { durations } from '@/theme/tokens';

/** An image as the API describes it, or `{ url }` for a local file. */
export interface PhotoSource {
  url: string;
  thumbnailUrl?: string;
  thumbhash?: string | null;
  width?: number;
  height?: number;
}

/** Lists load the `thumbnail`, whose long edge is 1080 px. `full` is for detail screens. */
export type PhotoSize = 'thumbnail' | 'full';

/** Width divided by height, or 1 when the dimensions are unknown. */
export function getAspectRatio({ width, height }: PhotoSource): number {
  return width && height ? width / height : 1;
}

/** `subject` is above the center, where portrait photos have the product or the face. */
const CROP_POSITIONS = { subject: { top: '25%', left: '50%' }, top: 'top' } as const;

interface PhotoProps {
  /** Without a photo only the background shows. */
  photo: PhotoSource | null | undefined;
  size?: PhotoSize;
  /** The part that stays visible when the frame crops the photo. */
  cropAnchor?: keyof typeof CROP_POSITIONS;
  /** The alternative text. Without it the photo is decorative. */
  label?: string;
  /** Request headers, for a private image. */
  headers?: Record<string, string>;
  /** Sets the dimensions and corner radius. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo: a Scrim, badges, text. */
  children?: ReactNode;
}

export function Photo({
  photo,
  size = 'thumbnail',
  cropAnchor = 'subject',
  label,
  headers,
  style,
  children,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {photo && (
        <View
          aria-hidden={label === undefined}
          style={[StyleSheet.absoluteFill, styles.imageLayer]}
        >
          <Image
            source={{
              uri: size === 'full' ? photo.url : (photo.thumbnailUrl ?? photo.url),
              headers,
            }}
            placeholder={photo.thumbhash ? { thumbhash: photo.thumbhash } : undefined}
            placeholderContentFit="cover"
            contentPosition={CROP_POSITIONS[cropAnchor]}
            recyclingKey={photo.url}
            transition={durations.imageFade}
            cachePolicy="memory-disk"
            accessible={label !== undefined}
            accessibilityLabel={label}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
  imageLayer: { pointerEvents: 'none' },
}));
