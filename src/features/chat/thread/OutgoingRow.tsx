import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftImage } from '@/components/photos/FormPhotoView';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Bubble, messageStyles } from '@/features/chat/thread/Bubble';
import type { Outbox, OutgoingMessage } from '@/features/chat/thread/useOutbox';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

interface OutgoingRowProps {
  message: OutgoingMessage;
  outbox: Outbox;
}

/** A message that the server has not acknowledged. */
export function OutgoingRow({ message, outbox }: OutgoingRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const isOnline = useIsOnline();
  const { text, photo, clientMessageId } = message;

  return (
    <View style={[messageStyles.row, messageStyles.ownRow]}>
      {photo && (
        <View accessible role="img" aria-label={t('message.photo')} style={messageStyles.photo}>
          <DraftImage {...photo} />
        </View>
      )}
      {!!text && (
        <View style={messageStyles.text}>
          <Bubble text={text} variant="own" />
        </View>
      )}
      {outbox.sendingIds.includes(clientMessageId) ? (
        <Text variant="caption" tone="secondary" style={messageStyles.status}>
          {t('message.sending')}
        </Text>
      ) : (
        <View style={styles.failure}>
          <Text role="alert" variant="label" tone="danger">
            {t('message.failed')}
          </Text>
          <TextLink
            label={t('common:actions.delete')}
            tone="secondary"
            onPress={() => outbox.removeMessage(message)}
          />
          <TextLink
            label={t('common:actions.retry')}
            disabled={!isOnline}
            onPress={() => outbox.retryMessage(message)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.sm },
});
