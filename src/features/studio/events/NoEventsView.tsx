import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView, type StateViewProps } from '@/components/ui/StateView';

export function NoEventsView({ isCompact }: Pick<StateViewProps, 'isCompact'>): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events.empty' });
  return (
    <StateView
      kind="empty"
      icon={Ticket}
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: () => router.push('/studio/events/new') }}
      isCompact={isCompact}
    />
  );
}
