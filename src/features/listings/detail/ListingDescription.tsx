import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ListingSectionProps } from '@/features/listings/detail/sectionProps';

export function ListingDescription({ listing }: ListingSectionProps): ReactElement {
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

export function SafetyNotice({ sellerActions }: ListingSectionProps): ReactElement | null {
  const { t } = useTranslation('market');
  if (sellerActions.length > 0) return null;
  return (
    <Notice
      icon={ShieldCheck}
      title={t('detail.safetyTitle')}
      message={t('detail.safetyMessage')}
    />
  );
}
