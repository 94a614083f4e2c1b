import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDisputeMutation, useDisputeQuery } from '@/features/moderation/queries';
import { useFormat } from '@/components/useFormat';
import { useIsOnline } from '@/query/online';

/** For the buyer: the state of their dispute. Renders nothing without one. */
export function DisputeNotice({ tradeId }: { tradeId: string }): ReactElement | null {
  const { t } = useTranslation('moderation', { keyPrefix: 'dispute.states' });
  const state = useDisputeQuery(tradeId).data?.state;
  if (!state) return null;
  return <Notice icon={Scale} title={t(`${state}.title`)} message={t(`${state}.message`)} />;
}

/** For the buyer: the action that disputes the trade. */
export function DisputeSection({ tradeId }: { tradeId: string }): ReactElement {
  const { t } = useTranslation('moderation', { keyPrefix: 'dispute' });
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const { data: dispute } = useDisputeQuery(tradeId);
  const creation = useDisputeMutation(tradeId);
  const [isOpen, setIsOpen] = useState(false);
  const prompt: Prompt = {
    title: t('title'),
    message: t('message'),
    field: {
      label: t('details'),
      placeholder: t('placeholder'),
      multiline: true,
      isOptional: true,
    },
    textLimits: limits.NewReport.details,
    submitLabel: t('submit'),
    onSubmit: (details) =>
      creation.mutateAsync({
        body: { targetType: 'trade', targetId: tradeId, reason: 'other', details },
      }),
  };
  return (
    <>
      {dispute?.canDispute && (
        <ListGroup>
          <ListRow
            title={t('action')}
            subtitle={t('deadline', { deadline: formatDateTime(dispute.deadline) })}
            icon={Scale}
            disabled={!isOnline}
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
      )}
      <PromptSheet prompt={isOpen ? prompt : null} onClose={() => setIsOpen(false)} />
    </>
  );
}
