import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useEventLabels } from '@/features/events/labels';
import { isForfeited, useClaimStatus } from '@/features/events/phase';
import { useEntryList } from '@/features/events/queries';
import { joinDetails } from '@/lib/text';

/** Links to the member's most urgent win that needs action. Renders nothing without one. */
export function WinBanner(): ReactElement | null {
  const { t } = useTranslation('events');
  const { formatClaimProgress } = useEventLabels();
  const [entry] = useEntryList().items;
  const claimStatus = useClaimStatus(entry?.claim);
  if (!entry?.needsAction || !entry.claim || isForfeited(claimStatus)) return null;
  const title = t(claimStatus === 'pending' ? 'entries.bannerWon' : 'entries.bannerClaimed');
  const deadline = formatClaimProgress(entry.claim, entry.event);
  return (
    <Card
      variant="accent"
      aria-label={joinDetails(title, entry.event.title, deadline)}
      onPress={() => router.push(`/events/${entry.eventId}`)}
      style={styles.banner}
    >
      <Thumbnail photo={entry.event.cover} size={44} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone="accent">
          {title}
        </Text>
        <Text variant="label" tone="secondary">
          {deadline}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
