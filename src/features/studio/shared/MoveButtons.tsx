import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

interface MoveButtonsProps {
  /** The item's name, for the accessible labels. */
  name: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
}

/** Moves an item of an ordered list by one position. */
export function MoveButtons({ name, index, itemCount, onMove }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation('studio');
  return (
    <View style={styles.row}>
      <IconButton
        icon={ArrowUp}
        label={t('moveUp', { name })}
        variant="secondary"
        size="small"
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('moveDown', { name })}
        variant="secondary"
        size="small"
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -6 },
});
