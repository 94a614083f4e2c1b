import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedClaim } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { joinDetails } from '@/lib/text';

export function ClaimWinnerRow({
  claim,
  trailing,
}: { claim: ManagedClaim } & Pick<ListRowProps, 'trailing'>): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  const name = claim.winner?.nickname ?? t('unknownWinner');
  const subtitle = joinDetails(
    claim.size && t('size', { size: claim.size }),
    t(claim.isPromotion ? 'promotedRank' : 'rank', { rank: claim.rank }),
  );
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<Avatar photo={claim.winner?.avatar} name={name} />}
      trailing={trailing}
      isCompact
    />
  );
}
