import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StateIllustration } from '@/components/ui/StateIllustration';
import { Text } from '@/components/ui/Text';
import { usePushPermission } from '@/features/push/usePushPermission';
import { pushPromptChannel } from '@/features/push/usePushPrompt';
import { spacing } from '@/theme/tokens';

const TOPICS = [
  { name: 'collabs', icon: Sparkles },
  { name: 'events', icon: Trophy },
  { name: 'activity', icon: MessageCircle },
] as const;

const { useRequest, setRequest } = pushPromptChannel;

function closeSheet(): void {
  setRequest(null);
}

/** Says what will be sent, before the system's permission prompt. `usePushPrompt` opens it. */
export function PushPermissionSheet(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const request = useRequest();
  const { permission, enableAlerts } = usePushPermission();
  const isDenied = permission === 'denied';
  const title = t(`prompt.titles.${request?.reason ?? 'follow'}`);

  return (
    <Sheet
      isOpen={request !== null}
      onClose={closeSheet}
      title={title}
      isHeaderHidden
      footer={
        <>
          <Button
            label={isDenied ? t('common:actions.openSettings') : t('prompt.allow')}
            onPress={() => enableAlerts().finally(closeSheet)}
          />
          <Button label={t('prompt.dismiss')} variant="ghost" onPress={closeSheet} />
        </>
      }
    >
      <View style={styles.introduction}>
        <StateIllustration icon={BellRing} palette="accent" width={156} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {t(isDenied ? 'prompt.deniedMessage' : 'prompt.message')}
        </Text>
      </View>
      <View style={styles.topics}>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            isCompact
            leading={<IconTile icon={icon} />}
            title={t(`prompt.${name}.title`)}
            subtitle={t(`prompt.${name}.subtitle`)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  title: { marginTop: spacing.sm },
  topics: { gap: spacing.md, paddingHorizontal: spacing.sm },
});
