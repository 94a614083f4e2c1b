import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
