import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrandCard } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { getPickerRowProps, PickerSheet, type PickerProps } from '@/components/PickerSheet';
import { BrandRow } from '@/features/brands/BrandRow';
import { NoBrandsView } from '@/features/brands/NoBrandsView';
import { useBrandList } from '@/features/brands/queries';

export function BrandPickerSheet(picker: PickerProps<BrandCard>): ReactElement {
  const { t } = useTranslation('brands');
  return (
    <PickerSheet
      isOpen={picker.isOpen}
      onClose={picker.onClose}
      title={picker.title ?? t('pickerTitle')}
      placeholder={t('search')}
      renderResults={(searchQuery) => <BrandOptions picker={picker} searchQuery={searchQuery} />}
    />
  );
}

interface BrandOptionsProps {
  picker: PickerProps<BrandCard>;
  searchQuery: string | undefined;
}

function BrandOptions({ picker, searchQuery }: BrandOptionsProps): ReactElement {
  const list = useBrandList({ q: searchQuery });
  return (
    <PaginatedList
      list={list}
      renderItem={(brand) => <BrandRow brand={brand} {...getPickerRowProps(picker, brand)} />}
      empty={<NoBrandsView isSearch={searchQuery !== undefined} />}
    />
  );
}
