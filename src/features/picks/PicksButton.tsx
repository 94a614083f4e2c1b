import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

export function PicksButton(): ReactElement {
  const { t } = useTranslation('picks');
  return (
    <Chip
      role="link"
      label={t('title')}
      icon={Sparkles}
      variant="tonal"
      onPress={() => router.push('/picks')}
    />
  );
}
