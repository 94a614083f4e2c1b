import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserBlock } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/Confirmation';
import { ListRow } from '@/components/ui/ListRow';
import { useUnblockMutation } from '@/features/blocks/queries';
import { useFormat } from '@/components/useFormat';
import { useIsOnline } from '@/query/online';

export function BlockRow({ block }: { block: UserBlock }): ReactElement {
  const { t } = useTranslation('blocks');
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const unblock = useUnblockMutation(t('unblock.success'));
  const nickname = block.user?.nickname ?? t('unavailableMember');

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('unblock.title', { nickname }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.label'),
    });
    if (isConfirmed) unblock.mutate({ path: { userId: block.userId } });
  }

  return (
    <ListRow
      title={nickname}
      subtitle={t('blockedOn', { date: formatDate(block.createdAt) })}
      leading={<Avatar photo={block.user?.avatar} name={nickname} />}
      action={
        <Button
          label={t('unblock.label')}
          aria-label={t('unblock.labelFor', { nickname })}
          variant="secondary"
          size="small"
          isBusy={unblock.isPending}
          disabled={!isOnline}
          onPress={() => void confirmUnblock()}
        />
      }
    />
  );
}
