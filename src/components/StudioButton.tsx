import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

/**
 * A header button that leads from a member screen to its Studio screen at `path`. It returns to
 * that screen if it opened the member screen as a preview.
 */
export function StudioButton({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('studio');
  return (
    <IconButton icon={LayoutDashboard} label={t('manage')} onPress={() => router.dismissTo(path)} />
  );
}
