import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserWithRoles } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { useStaffList } from '@/features/studio/roles/queries';
import { RolesForm } from '@/features/studio/roles/RolesForm';
import { UserPickerSheet } from '@/features/studio/roles/UserPickerSheet';
import { UserRolesRow } from '@/features/studio/roles/UserRolesRow';

export function RolesScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const staff = useStaffList();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedUser, setSelectedUser] = useState<UserWithRoles | null>(null);
  return (
    <Screen
      title={t('roles.title')}
      actions={
        <Button
          label={t('common:actions.add')}
          aria-label={t('roles.add')}
          icon={Plus}
          size="small"
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <PaginatedList
        list={staff}
        renderItem={(user) => <UserRolesRow user={user} onPress={() => setSelectedUser(user)} />}
        empty={<StateView kind="empty" icon={UsersRound} />}
      />
      <UserPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={setSelectedUser}
      />
      <Sheet
        isOpen={selectedUser !== null}
        onClose={() => setSelectedUser(null)}
        title={t('roles.edit')}
      >
        {selectedUser && <RolesForm user={selectedUser} onSaved={() => setSelectedUser(null)} />}
      </Sheet>
    </Screen>
  );
}
