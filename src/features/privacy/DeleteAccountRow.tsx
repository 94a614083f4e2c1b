import { router } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <ListRow
      title={t('deletion.title')}
      icon={UserRoundX}
      onPress={() => router.push('/delete-account')}
    />
  );
}
