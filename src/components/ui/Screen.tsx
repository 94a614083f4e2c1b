import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { BottomEdgeContext } from '@/components/ui/bottomClearance';
import { goBack } from '@/components/ui/goBack';
import { Header } from '@/components/ui/Header';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { useScreenStyles } from '@/components/ui/screenStyles';

export interface ScreenProps {
  /** Text, or an element such as a SearchField. */
  title?: ReactNode;
  /** IconButtons, a TextLink or a small Button at the end of the header. */
  actions?: ReactNode;
  /** The content of the bar fixed to the bottom: a Button or a ButtonRow, and perhaps a caption. */
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** A screen with a back header. The body has no padding: put a list or a ScreenScroll in it. */
export function Screen({
  title,
  actions,
  footer,
  onBack = goBack,
  children,
}: ScreenProps): ReactElement {
  const styles = useScreenStyles();
  return (
    <View style={styles.screen}>
      <Header title={title} actions={actions} onBack={onBack} />
      {use(ScreenBannerContext)}
      <BottomEdgeContext value={footer ? 'footer' : 'safeArea'}>
        <View style={styles.body}>{children}</View>
      </BottomEdgeContext>
      {!!footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}
