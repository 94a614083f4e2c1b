import { router } from 'expo-router';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/features/auth/SessionProvider';

const MAX_CHIP_COUNT = 5;

export function WinnersSection({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const user = useCurrentUser();
  const { drawnWinnerCount, fulfilledCount, promotionCount } = event;
  if (drawnWinnerCount === 0)
    return <Notice title={t('winners.none')} message={t('winners.noneMessage')} />;
  const isDrawnWinner = event.entry?.claim?.isPromotion === false;
  const otherWinners = event.winners
    .filter(({ userId }) => userId !== user.id)
    .slice(0, MAX_CHIP_COUNT);
  return (
    <Section
      title={t('winnerCount', { count: drawnWinnerCount })}
      subtitle={t('winners.fulfilled', { fulfilled: fulfilledCount, total: drawnWinnerCount })}
      onSeeAll={() => router.push(`/events/${event.id}/winners`)}
    >
      <ChipRow>
        {isDrawnWinner && (
          <Chip
            label={t('winners.you')}
            variant="tonal"
            leading={
              <Avatar photo={user.avatar} name={user.nickname ?? t('winners.you')} size={24} />
            }
          />
        )}
        {otherWinners.map(({ rank, nickname, avatar }) => {
          const name = nickname ?? t('winners.anonymous');
          return (
            <Chip
              key={rank}
              label={name}
              leading={<Avatar photo={avatar} name={name} size={24} />}
            />
          );
        })}
      </ChipRow>
      {promotionCount > 0 && (
        <ListRow
          isCompact
          icon={CornerDownRight}
          title={t('winners.promotions', { count: promotionCount })}
          onPress={() => router.push(`/events/${event.id}/winners?group=promoted`)}
        />
      )}
    </Section>
  );
}
