import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { spacing } from '@/theme/tokens';

interface StatusFilterProps<Status> {
  statuses: readonly Status[];
  getLabel: (status: Status) => string;
  /** Undefined selects every status. */
  value: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

/** The chips above a list. */
export function StatusFilter<Status>({
  statuses,
  getLabel,
  value,
  onChange,
}: StatusFilterProps<Status>): ReactElement {
  const { t } = useTranslation('studio');
  const options = statuses.map((status) => ({ value: status, label: getLabel(status) }));
  return (
    <View style={styles.container}>
      <ChoiceChips<Status | undefined>
        label={t('filter.label')}
        options={[{ value: undefined, label: t('filter.all') }, ...options]}
        value={value}
        onChange={onChange}
        isScrollable
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
