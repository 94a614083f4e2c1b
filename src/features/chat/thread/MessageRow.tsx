import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Thread } from '@/api/generated/types.gen';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useThreadLabels } from '@/features/chat/labels';
import { Bubble, messageStyles } from '@/features/chat/thread/Bubble';
import { MessagePhoto } from '@/features/chat/thread/MessagePhoto';
import { SafetyNotice } from '@/features/chat/thread/SafetyNotice';
import type { TimelineEntry } from '@/features/chat/thread/timeline';
import { useMessageMenu } from '@/features/chat/thread/useMessageMenu';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { useFormat } from '@/components/useFormat';
import { formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

interface MessageRowProps extends TimelineEntry {
  thread: Thread;
}

export function MessageRow(props: MessageRowProps): ReactElement {
  const { thread, message, startsDay } = props;
  const { formatDayHeading } = useFormat();
  const { formatMessage } = useThreadLabels(thread);
  return (
    <View>
      {startsDay && (
        <Text variant="captionStrong" tone="secondary" align="center" style={styles.separator}>
          {formatDayHeading(message.createdAt)}
        </Text>
      )}
      {message.systemEvent ? (
        <Text variant="caption" tone="secondary" align="center" style={styles.separator}>
          {formatMessage(message)}
        </Text>
      ) : (
        <MemberMessage {...props} />
      )}
    </View>
  );
}

function MemberMessage({
  thread,
  message,
  isOwn,
  endsGroup,
  receipt,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const { partnerName } = useThreadLabels(thread);
  const actions = useMessageMenu(message);
  const openMenu = actions.length > 0 ? (): void => showActionMenu({ actions }) : undefined;
  const { text, image } = message;

  return (
    <View style={[messageStyles.row, isOwn && messageStyles.ownRow]}>
      {image && (
        <MessagePhoto
          image={image}
          label={isOwn ? t('message.ownPhoto') : t('message.photoFrom', { nickname: partnerName })}
          onLongPress={openMenu}
        />
      )}
      {!!text && (
        <Pressable
          aria-label={isOwn ? t('message.ownText', { text }) : `${partnerName}: ${text}`}
          onLongPress={openMenu}
          style={messageStyles.text}
        >
          <Bubble text={text} variant={isOwn ? 'own' : 'received'} />
        </Pressable>
      )}
      {!text && !image && (
        <View style={messageStyles.text}>
          <Bubble text={t('message.hidden')} variant="hidden" />
        </View>
      )}
      {!isOwn && <SafetyNotice message={message} />}
      {isOwn && message.isHidden && (
        <HiddenBanner targetType="message" targetId={message.id} style={messageStyles.notice} />
      )}
      {(endsGroup || receipt !== null) && (
        <Text variant="caption" tone="secondary" style={messageStyles.status}>
          {joinDetails(receipt && t(`message.${receipt}`), formatTime(message.createdAt))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
