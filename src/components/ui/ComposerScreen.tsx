import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomOffset } from '@/components/ui/bottomClearance';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useScreenStyles } from '@/components/ui/screenStyles';
import { spacing } from '@/theme/tokens';

/** A Screen whose body shrinks as the keyboard opens, so that its footer stays above it. */
export function ComposerScreen(props: ScreenProps): ReactElement {
  const styles = useScreenStyles();
  const bottomOffset = useBottomOffset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - bottomOffset}
      style={styles.screen}
    >
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}
