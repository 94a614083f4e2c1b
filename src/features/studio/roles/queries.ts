import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  getAccountQueryKey,
  listStaffInfiniteOptions,
  listStaffQueryKey,
  listUsersInfiniteOptions,
  listUsersQueryKey,
  setUserRolesMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type { SetUserRolesData, UserWithRoles } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export function useStaffList(): CursorList<UserWithRoles> {
  return useCursorList(listStaffInfiniteOptions());
}

export function useUserList(searchQuery: string | undefined): CursorList<UserWithRoles> {
  return useCursorList({
    ...listUsersInfiniteOptions({ query: { q: searchQuery } }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useSetRolesMutation(): WriteMutation<UserWithRoles, Options<SetUserRolesData>> {
  const { t } = useTranslation('studio', { keyPrefix: 'roles' });
  return useWriteMutation({
    ...setUserRolesMutation(),
    // An admin can change their own roles.
    invalidates: [listStaffQueryKey(), listUsersQueryKey(), getAccountQueryKey()],
    successMessage: t('saved'),
    showsError: false,
  });
}
