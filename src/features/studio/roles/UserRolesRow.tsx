import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserWithRoles } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

interface UserRolesRowProps extends Partial<ListRowProps> {
  user: UserWithRoles;
}

export function UserRolesRow({ user, ...rowProps }: UserRolesRowProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'roles' });
  const roleNames = user.roles.map((role) =>
    role === 'brand_manager' && user.brand
      ? t('managerOf', { name: user.brand.name })
      : t(`names.${role}`),
  );
  return (
    <ListRow
      title={user.nickname}
      subtitle={roleNames.join(' · ') || t('member')}
      leading={<Avatar photo={user.avatar} name={user.nickname} />}
      {...rowProps}
    />
  );
}
