import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

/** A header button that opens Search, on Collabs unless `tab` is set. */
export function SearchButton({ tab }: { tab?: 'posts' }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Search}
      label={t('actions.search')}
      onPress={() => router.push({ pathname: '/search', params: { tab } })}
    />
  );
}
