import { useState, type ReactElement } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { BottomBar } from '@/components/ui/BottomBar';
import { useBottomOffset } from '@/components/ui/bottomClearance';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useScreenStyles } from '@/components/ui/screenStyles';
import { spacing } from '@/theme/tokens';

/** The space kept under the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 48;

/** A scrolling Screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ footer, children, ...screenProps }: ScreenProps): ReactElement {
  const styles = useScreenStyles();
  const bottomOffset = useBottomOffset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + (footer ? 0 : bottomOffset);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.body}
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottomOffset - spacing.md }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
