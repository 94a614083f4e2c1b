import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { createOverlayChannel } from '@/components/ui/overlayChannel';
import { useOverlayDismissal } from '@/components/ui/overlayDismissal';
import { getAspectRatio, Photo, type PhotoSource } from '@/components/ui/Photo';
import { fixedColors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';

/** Releasing a vertical drag beyond this distance closes the viewer. */
const CLOSE_DISTANCE = 100;
const MAX_ZOOM_SCALE = 3.5;

interface PhotoViewerOptions {
  photos: readonly PhotoSource[];
  initialIndex?: number;
  /** Request headers, for private images. */
  headers?: Record<string, string>;
}

const { setRequest, useRequest } = createOverlayChannel<PhotoViewerOptions>();

/** Opens photos full screen: swipe to page, pinch or double-tap to zoom, drag down to close. */
export function showPhotoViewer(options: PhotoViewerOptions): void {
  Keyboard.dismiss();
  setRequest(options);
}

function closeViewer(): void {
  setRequest(null);
}

export function PhotoViewerHost(): ReactElement | null {
  const request = useRequest();
  return request && <PhotoViewer {...request} />;
}

function PhotoViewer({ photos, initialIndex = 0, headers }: PhotoViewerOptions): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const dragDistance = useSharedValue(0);
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: 1 - dragDistance.get() / height }));
  useOverlayDismissal(true, closeViewer);

  const handleVerticalPull = ({ translateY, released }: VerticalPullOptions): void => {
    'worklet';
    dragDistance.set(Math.abs(translateY));
    if (released && Math.abs(translateY) > CLOSE_DISTANCE) scheduleOnRN(closeViewer);
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('photoPosition', { position: activeIndex + 1, total: photos.length })}
      onAccessibilityEscape={closeViewer}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style="light" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <Gallery
        data={[...photos]}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        onIndexChange={setActiveIndex}
        onVerticalPull={handleVerticalPull}
        renderItem={(photo) => (
          <Photo
            photo={photo}
            size="full"
            headers={headers}
            style={[styles.background, fitContainer(getAspectRatio(photo), { width, height })]}
          />
        )}
      />
      <View style={[styles.controls, { top }]}>
        <IconButton icon={X} label={t('actions.close')} variant="onPhoto" onPress={closeViewer} />
        {photos.length > 1 && (
          <Badge tone="photoDark" label={`${activeIndex + 1} / ${photos.length}`} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: fixedColors.viewerBackground },
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.gutter,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
