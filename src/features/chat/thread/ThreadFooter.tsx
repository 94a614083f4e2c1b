import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import type { Thread } from '@/api/generated/types.gen';
import { Composer } from '@/components/Composer';
import { usePhotoSelection } from '@/components/photos/usePhotoSelection';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { Outbox } from '@/features/chat/thread/useOutbox';
import { useIsOnline } from '@/query/online';
import { sizes, spacing } from '@/theme/tokens';

const MAX_PHOTOS_PER_SELECTION = 5;

interface ThreadFooterProps {
  thread: Thread;
  onSend: Outbox['sendMessage'];
}

/** The composer, or the reason why the partner can receive no message. */
export function ThreadFooter({ thread, onSend }: ThreadFooterProps): ReactElement {
  const { t } = useTranslation('chat');
  const { id, partnerStatus } = thread;
  if (partnerStatus !== 'active') {
    return (
      <Notice
        tone={partnerStatus === 'suspended' ? 'warning' : 'info'}
        message={t(`closed.${partnerStatus}`)}
      />
    );
  }
  return (
    <Composer
      draftName={`message:${id}`}
      placeholder={t('composer.placeholder')}
      sendLabel={t('composer.send')}
      maxCharacters={limits.NewMessage.text.maxLength}
      onSend={(text) => onSend({ text })}
      leading={<PhotoButton onSend={onSend} />}
    />
  );
}

function PhotoButton({ onSend }: Pick<ThreadFooterProps, 'onSend'>): ReactElement {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const { isImporting, showSourceMenu } = usePhotoSelection(MAX_PHOTOS_PER_SELECTION, (photos) =>
    photos.forEach((photo) => onSend({ photo })),
  );
  if (isImporting) return <Spinner style={styles.photoButton} />;
  return (
    <IconButton
      icon={ImageIcon}
      label={t('composer.addPhotos')}
      disabled={!isOnline}
      onPress={showSourceMenu}
      style={styles.photoButton}
    />
  );
}

const styles = StyleSheet.create({
  photoButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.sm,
    marginRight: -spacing.sm,
  },
});
