import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { EventDetail } from '@/api/generated/types.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useCreateNoticeMutation } from '@/features/studio/events/queries';
import { useFormat } from '@/components/useFormat';
import { useIsOnline } from '@/query/online';

export function ManagedNoticesSection({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events.notices' });
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const { mutateAsync: createNotice } = useCreateNoticeMutation(event.id);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const prompt: Prompt = {
    title: t('add'),
    message: t('message'),
    field: { label: t('body'), multiline: true },
    textLimits: limits.NewEventNotice.body,
    submitLabel: t('submit'),
    onSubmit: (body) => createNotice({ path: { id: event.id }, body: { body } }),
  };

  return (
    <Section title={t('title')}>
      {event.notices.map(({ id, body, createdAt }) => (
        <Notice key={id} icon={Megaphone} title={formatDateTime(createdAt)} message={body} />
      ))}
      <Button
        label={t('add')}
        icon={Plus}
        variant="outline"
        disabled={!isOnline}
        onPress={() => setIsPromptOpen(true)}
      />
      <PromptSheet prompt={isPromptOpen ? prompt : null} onClose={() => setIsPromptOpen(false)} />
    </Section>
  );
}
