import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatPartner } from '@/api/generated/types.gen';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useBlockActions } from '@/features/blocks/useBlockActions';
import { useReportActions } from '@/features/moderation/useReportActions';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';

export function ChatPartnerRow({ partner }: { partner: ChatPartner }): ReactElement {
  const { t } = useTranslation('blocks');
  const { formatRelativeTime } = useFormat();
  const { user, isBlocked, lastMessageAt } = partner;
  const reportActions = useReportActions({
    targetType: 'user',
    targetId: user.id,
    ownerId: user.id,
  });
  const blockActions = useBlockActions(isBlocked ? null : user);
  const actions = [...reportActions, ...blockActions];
  return (
    <ListRow
      title={user.nickname}
      subtitle={joinDetails(formatRelativeTime(lastMessageAt), isBlocked && t('isBlocked'))}
      leading={<Avatar photo={user.avatar} name={user.nickname} />}
      trailing={<Icon icon={Ellipsis} tone="secondary" />}
      onPress={() => showActionMenu({ title: user.nickname, actions })}
    />
  );
}
