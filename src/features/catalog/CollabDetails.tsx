import Calendar from 'lucide-react-native/icons/calendar';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Collab } from '@/api/generated/types.gen';
import { InfoRow } from '@/components/ui/InfoRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/useFormat';

export function CollabDetails({ collab }: { collab: Collab }): ReactElement {
  const { t } = useTranslation('collabs');
  const { formatDateTime, formatWon } = useFormat();
  const price = collab.priceKrw === null ? t('priceUnknown') : formatWon(collab.priceKrw);
  return (
    <Section title={t('detail.about')}>
      {collab.description !== '' && <Text selectable>{collab.description}</Text>}
      <View>
        <InfoRow
          icon={Calendar}
          label={t('detail.release')}
          value={formatDateTime(collab.releaseAt)}
        />
        <InfoRow icon={Tag} label={t('detail.retailPrice')} value={price} />
      </View>
    </Section>
  );
}
