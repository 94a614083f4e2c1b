import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabSummary } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { getPickerRowProps, PickerSheet, type PickerProps } from '@/components/PickerSheet';
import { StateView } from '@/components/ui/StateView';
import { CollabRow } from '@/features/collabs/CollabRow';
import { useCollabList } from '@/features/collabs/queries';

interface CollabPickerProps extends PickerProps<CollabSummary> {
  /** Limits the options to the collabs of one brand. */
  brandId?: string;
  /** Limits the options to the collabs of one category. */
  categoryId?: string;
}

export function CollabPickerSheet(picker: CollabPickerProps): ReactElement {
  const { t } = useTranslation('collabs');
  return (
    <PickerSheet
      isOpen={picker.isOpen}
      onClose={picker.onClose}
      title={picker.title ?? t('picker.title')}
      placeholder={t('picker.search')}
      renderResults={(searchQuery) => <CollabOptions picker={picker} searchQuery={searchQuery} />}
    />
  );
}

interface CollabOptionsProps {
  picker: CollabPickerProps;
  searchQuery: string | undefined;
}

function CollabOptions({ picker, searchQuery }: CollabOptionsProps): ReactElement {
  const { t } = useTranslation('collabs');
  const list = useCollabList({
    brandId: picker.brandId,
    categoryId: picker.categoryId,
    q: searchQuery,
  });
  const emptyState = searchQuery ? 'noResults' : 'none';
  return (
    <PaginatedList
      list={list}
      renderItem={(collab) => <CollabRow collab={collab} {...getPickerRowProps(picker, collab)} />}
      empty={
        <StateView
          kind="empty"
          icon={searchQuery ? SearchX : undefined}
          title={t(`picker.${emptyState}.title`)}
          message={t(`picker.${emptyState}.message`)}
          isCompact
        />
      }
    />
  );
}
