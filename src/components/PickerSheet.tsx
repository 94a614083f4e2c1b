import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { ListRowProps } from '@/components/ui/ListRow';
import { useSearchText } from '@/lib/useSearchText';
import { spacing } from '@/theme/tokens';

export interface PickerProps<Item> {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  onSelect: (item: Item) => void;
  /** These items show a check mark and cannot be selected again. */
  selectedIds?: readonly string[];
  title?: string;
}

interface PickerSheetProps extends Pick<PickerProps<unknown>, 'isOpen' | 'onClose'> {
  title: string;
  placeholder: string;
  renderResults: (searchQuery: string | undefined) => ReactElement;
}

/** A full-height sheet with a search field above a list. Each opening starts with a blank search. */
export function PickerSheet({
  placeholder,
  renderResults,
  ...sheetProps
}: PickerSheetProps): ReactElement {
  return (
    <Sheet size="full" {...sheetProps}>
      <PickerContent placeholder={placeholder} renderResults={renderResults} />
    </Sheet>
  );
}

function PickerContent({
  placeholder,
  renderResults,
}: Pick<PickerSheetProps, 'placeholder' | 'renderResults'>): ReactElement {
  const { text, setText, searchQuery } = useSearchText();
  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        style={styles.searchField}
      />
      {renderResults(searchQuery)}
    </>
  );
}

/** The ListRow props that make the row of `item` an option of the picker. */
export function getPickerRowProps<Item extends { id: string }>(
  { onSelect, onClose, selectedIds = [] }: PickerProps<Item>,
  item: Item,
): Pick<ListRowProps, 'disabled' | 'trailing' | 'onPress'> {
  const isSelected = selectedIds.includes(item.id);
  return {
    disabled: isSelected,
    trailing: isSelected ? <Icon icon={Check} tone="accent" /> : null,
    onPress: () => {
      onSelect(item);
      onClose();
    },
  };
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
