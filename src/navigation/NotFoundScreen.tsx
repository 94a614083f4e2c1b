import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { HOME_PATHS } from '@/features/auth/homePaths';
import { useSession } from '@/features/auth/SessionProvider';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const { status } = useSession();
  const openStartScreen = (): void => router.dismissTo(HOME_PATHS[status]);
  return (
    <Screen onBack={() => (router.canGoBack() ? router.back() : openStartScreen())}>
      <StateView
        kind="unavailable"
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('goHome'), onPress: openStartScreen }}
      />
    </Screen>
  );
}
