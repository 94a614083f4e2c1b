import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

interface ListGroupProps {
  title?: string;
  /** An explanation under the group. */
  hint?: string;
  children: ReactNode;
}

/** Rows in one card, separated by dividers, as on a settings screen. */
export function ListGroup({ title, hint, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {!!title && (
        <Text role="heading" variant="labelStrong" tone="secondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!hint && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { gap: 0, paddingHorizontal: spacing.lg, paddingVertical: 0 },
});
