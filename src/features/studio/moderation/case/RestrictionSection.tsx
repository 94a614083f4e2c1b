import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restriction } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Statement } from '@/features/moderation/Statement';

/** A moderator's decision and the owner's appeal. An auto-hide without an appeal has neither. */
export function RestrictionSection({
  restriction,
}: {
  restriction: Restriction;
}): ReactElement | null {
  const { t } = useTranslation('moderator', { keyPrefix: 'case.restriction' });
  const { kind, reason, appeal, createdAt } = restriction;
  if (reason === null && appeal === null) return null;
  return (
    <Section title={t(appeal ? 'appealTitle' : 'title')}>
      {reason !== null && (
        <Card>
          <Statement label={t(kind)} text={reason} createdAt={createdAt} />
        </Card>
      )}
      {appeal && (
        <Card variant={appeal.state === 'pending' ? 'accent' : 'outline'}>
          <Statement
            label={t(`appealStates.${appeal.state}`)}
            text={appeal.text}
            createdAt={appeal.createdAt}
          />
        </Card>
      )}
    </Section>
  );
}
