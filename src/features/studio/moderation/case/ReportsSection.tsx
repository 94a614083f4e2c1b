import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseReport, CaseSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { Statement } from '@/features/moderation/Statement';
import { joinDetails } from '@/lib/text';

export function ReportsSection({ summary }: { summary: CaseSummary }): ReactElement | null {
  const { t } = useTranslation(['moderator', 'moderation']);
  const isDispute = summary.targetType === 'trade';
  if (summary.reports.length === 0) return null;

  function formatCause({ reason, matchedTerms }: CaseReport): string {
    if (isDispute) return t('moderation:dispute.action');
    return matchedTerms.length > 0 ? t('badges.term') : t(`moderation:reasons.${reason}.label`);
  }

  return (
    <Section title={t(isDispute ? 'case.dispute' : 'case.reports')}>
      <Card>
        {summary.reports.map((report, index) => (
          <Fragment key={report.id}>
            {index > 0 && <Divider />}
            <Statement
              label={joinDetails(
                formatCause(report),
                report.state !== 'open' && t(`case.reportStates.${report.state}`),
              )}
              text={report.matchedTerms.join(', ') || report.details}
              createdAt={report.createdAt}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
