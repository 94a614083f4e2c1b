import { PortalProvider } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ActionMenuHost } from '@/components/ui/ActionMenu';
import { ConfirmationHost } from '@/components/ui/Confirmation';
import { PhotoViewerHost } from '@/components/ui/PhotoViewer';
import { useScreenStyles } from '@/components/ui/screenStyles';
import { ToastHost } from '@/components/ui/Toast';
import { useTheme } from '@/theme/ThemeProvider';

/**
 * Renders sheets, the photo viewer and toasts above `children`, in that order. Mount it inside
 * every provider whose context the content of a Sheet needs.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useScreenStyles();
  const { scheme } = useTheme();
  return (
    <View style={styles.screen}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* A modal view hides its siblings from screen readers, so the toast is outside this view. */}
      <View collapsable={false} style={styles.body}>
        <PortalProvider>
          {children}
          <ActionMenuHost />
          <ConfirmationHost />
        </PortalProvider>
        <PhotoViewerHost />
      </View>
      <ToastHost />
    </View>
  );
}
