import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomEdgeContext } from '@/components/ui/bottomClearance';
import { Header } from '@/components/ui/Header';
import type { ScreenProps } from '@/components/ui/Screen';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { useScreenStyles } from '@/components/ui/screenStyles';

type TabScreenProps = Pick<ScreenProps, 'title' | 'actions' | 'children'>;

/** The root screen of a tab, with a large title. Put a list or a ScreenScroll in it. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const styles = useScreenStyles();
  return (
    <View style={styles.screen}>
      <Header title={title} actions={actions} />
      {use(ScreenBannerContext)}
      <BottomEdgeContext value="tabBar">{children}</BottomEdgeContext>
    </View>
  );
}
