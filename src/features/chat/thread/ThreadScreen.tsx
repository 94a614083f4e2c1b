import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Thread } from '@/api/generated/types.gen';
import { QueryScreen, QueryView } from '@/components/QueryView';
import { ComposerScreen } from '@/components/ui/ComposerScreen';
import { MenuButton } from '@/components/ui/MenuButton';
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
  const menuActions = useThreadMenu(thread, messages.items);
  useCatchUp(thread, messages);
  useReadPosition(thread, messages.contiguousSequence);
  const isEmpty = messages.items.length === 0 && outbox.items.length === 0;

  return (
    <ComposerScreen
      title={partnerName}
      actions={<MenuButton actions={menuActions} />}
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
