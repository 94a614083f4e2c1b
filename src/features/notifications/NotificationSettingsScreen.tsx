import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationKind, NotificationPreference } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { KIND_ICONS } from '@/features/notifications/kindIcons';
import { usePreferenceMutation } from '@/features/notifications/queries';
import { usePreferencesQuery } from '@/features/push/queries';
import { usePushPermission } from '@/features/push/usePushPermission';
import { useIsOnline } from '@/query/online';
import { useServices } from '@/services/ServicesContext';

const GROUPS = [
  { name: 'collabs', kinds: ['new_collab', 'release'] },
  { name: 'events', kinds: ['event_open', 'event_result'] },
  { name: 'market', kinds: ['chat', 'trade', 'listing_alert'] },
  { name: 'community', kinds: ['like', 'comment', 'follow'] },
  { name: 'account', kinds: ['moderation'] },
] as const satisfies { name: string; kinds: NotificationKind[] }[];

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common']);
  const { permission, enableAlerts } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;
  const label = permission === 'denied' ? t('common:actions.openSettings') : t('prompt.allow');
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t(`settings.${permission}.title`)}
      message={t(`settings.${permission}.message`)}
      action={{ label, onPress: enableAlerts }}
    />
  );
}

function PreferenceGroups({
  preferences,
}: {
  preferences: NotificationPreference[];
}): ReactElement[] {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const { mutate: savePreference } = usePreferenceMutation();

  return GROUPS.map(({ name, kinds }, index) => (
    <ListGroup
      key={name}
      title={t(`settings.groups.${name}`)}
      hint={index === GROUPS.length - 1 ? t('settings.hint') : undefined}
    >
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          icon={KIND_ICONS[kind]}
          title={t(`settings.kinds.${kind}.title`)}
          subtitle={t(`settings.kinds.${kind}.subtitle`)}
          value={preferences.some((preference) => preference.kind === kind && preference.enabled)}
          onValueChange={(enabled) => savePreference({ kind, enabled })}
          disabled={!isOnline}
        />
      ))}
    </ListGroup>
  ));
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { NotificationSettingsAccessory } = useServices();
  const query = usePreferencesQuery();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScroll onRefresh={query.refetch}>
        <PermissionNotice />
        <QueryView query={query} skeleton={<SkeletonRows rowCount={8} />}>
          {({ items }) => <PreferenceGroups preferences={items} />}
        </QueryView>
        {NotificationSettingsAccessory && <NotificationSettingsAccessory />}
      </ScreenScroll>
    </Screen>
  );
}
