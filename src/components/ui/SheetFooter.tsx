import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomOffset } from '@/components/ui/bottomClearance';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

interface SheetFooterValue {
  content?: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** The library takes the footer as a component type; a context updates it without a remount. */
export const SheetFooterContext = createContext<SheetFooterValue>({});

export function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomOffset();
  const { content, onHeightChange } = use(SheetFooterContext);
  return (
    <BottomSheetFooter {...footerProps}>
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom }]}
      >
        {content}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
