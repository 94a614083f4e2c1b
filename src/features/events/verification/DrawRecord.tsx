import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DrawProof } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { StoredTicket } from '@/features/events/verification/useStoredTicket';
import type { Verification } from '@/features/events/verification/verifyDraw';
import { useServices } from '@/services/ServicesContext';

const VALUE_NAMES = ['seedCommitment', 'drawSeed', 'ticketListHash', 'ticketId'] as const;

interface DrawRecordProps {
  eventId: string;
  proof: DrawProof;
  ticket: StoredTicket | null;
  verification: Verification | null;
}

/** The inputs of the verification, for a member who repeats it elsewhere or reports a failure. */
export function DrawRecord({
  eventId,
  proof,
  ticket,
  verification,
}: DrawRecordProps): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'check' });
  const services = useServices();
  const ticketId = ticket?.ticketId;
  const { seedCommitment } = ticket ?? proof;
  const values = { ...proof, seedCommitment, ticketId };

  function shareRecord(): Promise<void> {
    return services.shareFile({
      fileName: `draw-${eventId}.json`,
      mimeType: 'application/json',
      content: JSON.stringify({ eventId, ticketId, seedCommitment, verification, proof }, null, 2),
    });
  }

  return (
    <Section title={t('record')}>
      <Card variant="muted">
        {VALUE_NAMES.filter((name) => values[name]).map((name) => (
          <View key={name}>
            <Text variant="captionStrong">{t(`values.${name}`)}</Text>
            <Text selectable variant="caption" tone="secondary">
              {values[name]}
            </Text>
          </View>
        ))}
      </Card>
      <Button label={t('saveRecord')} icon={Download} variant="outline" onPress={shareRecord} />
    </Section>
  );
}
