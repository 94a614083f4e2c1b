import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserWithRoles } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { getPickerRowProps, PickerSheet, type PickerProps } from '@/components/PickerSheet';
import { StateView } from '@/components/ui/StateView';
import { useUserList } from '@/features/studio/roles/queries';
import { UserRolesRow } from '@/features/studio/roles/UserRolesRow';

export function UserPickerSheet(picker: PickerProps<UserWithRoles>): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'roles.picker' });
  return (
    <PickerSheet
      isOpen={picker.isOpen}
      onClose={picker.onClose}
      title={t('title')}
      placeholder={t('search')}
      renderResults={(searchQuery) => <UserOptions picker={picker} searchQuery={searchQuery} />}
    />
  );
}

interface UserOptionsProps {
  picker: PickerProps<UserWithRoles>;
  searchQuery: string | undefined;
}

function UserOptions({ picker, searchQuery }: UserOptionsProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'roles.picker.empty' });
  const list = useUserList(searchQuery);
  return (
    <PaginatedList
      list={list}
      renderItem={(user) => <UserRolesRow user={user} {...getPickerRowProps(picker, user)} />}
      empty={
        <StateView
          kind="empty"
          icon={SearchX}
          title={t('title')}
          message={t('message')}
          isCompact
        />
      }
    />
  );
}
