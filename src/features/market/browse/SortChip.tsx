import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { ListingSort } from '@/features/market/browse/filters';

const SORTS: ListingSort[] = ['newest', 'price_asc', 'price_desc'];

interface SortChipProps {
  sort: ListingSort;
  onChange: (sort: ListingSort) => void;
}

export function SortChip({ sort, onChange }: SortChipProps): ReactElement {
  const { t } = useTranslation('market');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`browse.sort.${sort}`);
  const options = SORTS.map((value) => ({ value, label: t(`browse.sort.${value}`) }));

  function selectSort(value: ListingSort): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={t('browse.sortLabel', { sort: label })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('browse.sortBy')}>
        <RadioGroup
          label={t('browse.sortBy')}
          options={options}
          value={sort}
          onChange={selectSort}
        />
      </Sheet>
    </>
  );
}
