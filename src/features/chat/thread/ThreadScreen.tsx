import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message, Thread } from '@/api/generated/types.gen';
import { QueryScreen, QueryView } from '@/components/QueryView';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { ComposerScreen } from '@/components/ui/ComposerScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useThreadLabels } from '@/features/chat/labels';
import { useThreadQuery } from '@/features/chat/queries';
import { MessageList } from '@/features/chat/thread/MessageList';
import { ThreadFooter } from '@/features/chat/thread/ThreadFooter';
import { ThreadHeader } from '@/features/chat/thread/ThreadHeader';
import { ThreadIntro } from '@/features/chat/thread/ThreadIntro';
import { MessagesSkeleton, ThreadSkeleton } from '@/features/chat/thread/ThreadSkeleton';
import { useCatchUp } from '@/features/chat/thread/useCatchUp';
import { useMessages } from '@/features/chat/thread/useMessages';
import { useOutbox } from '@/features/chat/thread/useOutbox';
import { useReadPosition } from '@/features/chat/thread/useReadPosition';
import { useThreadMenu } from '@/features/chat/thread/useThreadMenu';

export function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useThreadQuery(id);
  return (
    <QueryScreen query={query} skeleton={<ThreadSkeleton />}>
      {(thread) => <ThreadContent key={thread.id} thread={thread} />}
    </QueryScreen>
  );
}

function ThreadContent({ thread }: { thread: Thread }): ReactElement {
  const { partnerName } = useThreadLabels(thread);
  const messages = useMessages(thread.id);
  const outbox = useOutbox(thread.id, messages);
  useCatchUp(thread, messages);
  useReadPosition(thread, messages.contiguousSequence);
  const isEmpty = messages.items.length === 0 && outbox.items.length === 0;

  return (
    <ComposerScreen
      title={partnerName}
      actions={<MenuButton thread={thread} messages={messages.items} />}
      footer={<ThreadFooter thread={thread} onSend={outbox.sendMessage} />}
    >
      <ThreadHeader thread={thread} />
      <QueryView query={messages.history.query} skeleton={<MessagesSkeleton />}>
        {() =>
          isEmpty && thread.partner ? (
            <ThreadIntro partner={thread.partner} onSend={(text) => outbox.sendMessage({ text })} />
          ) : (
            <MessageList thread={thread} messages={messages} outbox={outbox} />
          )
        }
      </QueryView>
    </ComposerScreen>
  );
}

interface MenuButtonProps {
  thread: Thread;
  messages: Message[];
}

function MenuButton({ thread, messages }: MenuButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const actions = useThreadMenu(thread, messages);
  if (actions.length === 0) return null;
  return (
    <IconButton
      icon={Ellipsis}
      label={t('actions.more')}
      onPress={() => showActionMenu({ actions })}
    />
  );
}
