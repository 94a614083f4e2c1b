import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomEdgeContext, useBottomOffset } from '@/components/ui/bottomClearance';
import { IconButton } from '@/components/ui/IconButton';
import { useOverlayDismissal } from '@/components/ui/overlayDismissal';
import { SheetFooter, SheetFooterContext } from '@/components/ui/SheetFooter';
import { Text } from '@/components/ui/Text';
import { useIsTopSheet } from '@/components/ui/useIsTopSheet';
import { createStyles } from '@/theme/createStyles';
import { durations, radii, spacing } from '@/theme/tokens';

const ANIMATION = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };
const FULL_SNAP_POINTS = ['100%'];

/** A drag starts after this vertical distance, which leaves horizontal scrolling to the content. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

/**
 * After a window resize, as in split screen, the library ignores a move to position 0 and leaves
 * the sheet partly open. The tallest content-sized sheet therefore stops at this position.
 */
const MIN_SHEET_POSITION = 1;

export interface SheetProps {
  isOpen: boolean;
  /** Called for the Close button, the backdrop, a swipe, Android back and `dismissOverlays`. */
  onClose: () => void;
  /** Also the accessible name of the dialog. */
  title: string;
  /** Omits the title and the Close button, for content that has its own heading. */
  isHeaderHidden?: boolean;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  /**
   * `content` fits the children, pads them, sets them 16 apart and scrolls when they are too tall.
   * `full` is a full-height area without padding, for a list that scrolls by itself.
   */
  size?: 'content' | 'full';
  /** Set to false while `onClose` may keep the sheet open, as when it confirms discarding input. */
  canSwipeToClose?: boolean;
  children: ReactNode;
}

/** The backdrop and panel of a Sheet. It opens on mount and closes when `isOpen` turns false. */
export function SheetPanel({
  isOpen,
  onClose,
  title,
  isHeaderHidden = false,
  footer,
  size = 'content',
  canSwipeToClose = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const bottomOffset = useBottomOffset();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [maxHeight, setMaxHeight] = useState<number>();
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const isTopSheet = useIsTopSheet(isOpen);
  const isFull = size === 'full';
  const header = !isHeaderHidden && <SheetHeader title={title} onClose={onClose} />;

  useOverlayDismissal(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      onLayout={(event) =>
        setMaxHeight(event.nativeEvent.layout.height - topInset - MIN_SHEET_POSITION)
      }
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        {isOpen && <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.fill} />}
      </Animated.View>
      <SheetFooterContext value={{ content: footer, onHeightChange: setFooterHeight }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          topInset={topInset}
          snapPoints={isFull ? FULL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFull}
          maxDynamicContentSize={maxHeight}
          enableContentPanningGesture={!isFull}
          enablePanDownToClose={canSwipeToClose}
          activeOffsetY={DRAG_THRESHOLDS}
          keyboardBehavior={isFull ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          onClose={isOpen ? onClose : undefined}
        >
          {isFull ? (
            <View style={[styles.fill, !!footer && { paddingBottom: footerHeight }]}>
              {header}
              <BottomEdgeContext value={footer ? 'footer' : 'safeArea'}>
                {children}
              </BottomEdgeContext>
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {header}
              <View style={styles.content}>{children}</View>
              <View style={{ height: footer ? footerHeight + spacing.lg : bottomOffset }} />
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </SheetFooterContext>
    </View>
  );
}

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.fill}>
        {title}
      </Text>
      <IconButton
        icon={X}
        label={t('actions.close')}
        variant="secondary"
        size="small"
        onPress={onClose}
      />
    </View>
  );
}

// The library's background and handle announce themselves as sliders with English-only labels.
function SheetBackground(): ReactElement {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: 10,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
}));
