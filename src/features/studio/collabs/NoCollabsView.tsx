import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView, type StateViewProps } from '@/components/ui/StateView';

export function NoCollabsView({ isCompact }: Pick<StateViewProps, 'isCompact'>): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs.empty' });
  return (
    <StateView
      kind="empty"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: () => router.push('/studio/collabs/new') }}
      isCompact={isCompact}
    />
  );
}
