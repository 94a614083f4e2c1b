import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme/tokens';

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

/** A SectionHeader with its content at the standard distance. */
export function Section({ children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.cardGap },
});
