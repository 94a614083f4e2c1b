import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated/types.gen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function ListingDescription({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const { description, condition, wonEvent } = listing;
  return (
    <Section title={t('detail.about')}>
      {description !== '' && <Text selectable>{description}</Text>}
      <ListRow
        icon={Sparkles}
        title={t(`condition.${condition}`)}
        subtitle={t(`conditionHint.${condition}`)}
        isCompact
      />
      {wonEvent && (
        <ListRow
          role="link"
          icon={Trophy}
          title={t('wonOnTwofold')}
          subtitle={t('detail.wonMessage', { event: wonEvent.title })}
          onPress={() => router.push(`/events/${wonEvent.id}`)}
          isCompact
        />
      )}
    </Section>
  );
}
