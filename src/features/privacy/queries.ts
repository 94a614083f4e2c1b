import { useTranslation } from 'react-i18next';

import { deleteAccountMutation } from '@/api/generated/@tanstack/react-query.gen';
import { exportPersonalData, type Options } from '@/api/generated/sdk.gen';
import type { DeleteAccountData } from '@/api/generated/types.gen';
import { SLOW_REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import { useSession } from '@/features/auth/SessionProvider';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';
import { useServices } from '@/services/ServicesContext';

export function useDeleteAccountMutation(): WriteMutation<void, Options<DeleteAccountData>> {
  const { t } = useTranslation('privacy');
  const { signOut } = useSession();
  return useWriteMutation({
    ...deleteAccountMutation(),
    successMessage: t('deletion.success'),
    onSuccess: signOut,
  });
}

/** Downloads the user's data as JSON and opens the share sheet. */
export function useExportDataMutation(): WriteMutation<void> {
  const services = useServices();
  return useWriteMutation({
    mutationFn: async () => {
      const { data } = await exportPersonalData({ timeout: SLOW_REQUEST_TIMEOUT_MS });
      await services.shareFile({
        fileName: 'twofold-my-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}
