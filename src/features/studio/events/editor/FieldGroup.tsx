import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

interface FieldGroupProps extends SectionHeaderProps {
  children: ReactNode;
}

/** A titled part of a long form. */
export function FieldGroup({ children, ...headerProps }: FieldGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    gap: 20,
    paddingTop: spacing.sectionGap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
