import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { SellerAction } from '@/features/listings/selling/useSellerActions';
import { spacing } from '@/theme/tokens';

interface SellerButtonsProps {
  /** The listing's title, for the accessible names. */
  title: string;
  actions: SellerAction[];
  /** The actions that get a button when they are among `actions`. */
  names: readonly Exclude<SellerAction['name'], 'delete'>[];
}

export function SellerButtons({ title, actions, names }: SellerButtonsProps): ReactElement | null {
  const { t } = useTranslation('market');
  const buttons = names.flatMap((name) =>
    actions
      .filter((action) => action.name === name)
      .map(({ label, icon, disabled, onPress }) => (
        <Button
          key={name}
          label={t(`selling.shortActions.${name}`)}
          aria-label={t('selling.actionFor', { action: label, title })}
          icon={icon}
          variant="secondary"
          size="small"
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        />
      )),
  );
  return buttons.length > 0 ? <View style={styles.row}>{buttons}</View> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
