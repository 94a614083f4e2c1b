import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

interface ConsequenceListProps {
  title: string;
  iconTone: 'danger' | 'secondary';
  items: { icon: IconComponent; text: string }[];
}

export function ConsequenceList({ title, iconTone, items }: ConsequenceListProps): ReactElement {
  return (
    <Card variant="muted">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon icon={icon} size={18} tone={iconTone} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
