import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaginatedList } from '@/components/PaginatedList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/theme/tokens';

interface StatusFilter<Status> {
  statuses: readonly Status[];
  getLabel: (status: Status) => string;
  /** Undefined selects every status. */
  value: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

/** A PaginatedList under status chips. `empty` shows only while no status is selected. */
export function FilteredList<Item, Status extends string>(
  props: ComponentProps<typeof PaginatedList<Item>> & { filter: StatusFilter<Status> },
): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'filter' });
  const { statuses, getLabel, value, onChange } = props.filter;
  const options = statuses.map((status) => ({ value: status, label: getLabel(status) }));
  const noMatchesView = (
    <StateView
      kind="empty"
      icon={ListFilter}
      title={t('noMatches')}
      action={{ label: t('showAll'), onPress: () => onChange(undefined) }}
      isCompact
    />
  );
  return (
    <>
      <View style={styles.chips}>
        <ChoiceChips<Status | undefined>
          label={t('label')}
          options={[{ value: undefined, label: t('all') }, ...options]}
          value={value}
          onChange={onChange}
          isScrollable
        />
      </View>
      <PaginatedList<Item> key={value} {...props} empty={value ? noMatchesView : props.empty} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
