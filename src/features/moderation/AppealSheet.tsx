import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import { useAppealMutation } from '@/features/moderation/queries';

interface AppealSheetProps {
  targetId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AppealSheet({ targetId, isOpen, onClose }: AppealSheetProps): ReactElement {
  const { t } = useTranslation('moderation', { keyPrefix: 'appeal' });
  const appeal = useAppealMutation();
  const prompt: Prompt = {
    title: t('title'),
    message: t('message'),
    field: { label: t('text'), placeholder: t('placeholder'), multiline: true },
    textLimits: limits.NewAppeal.text,
    submitLabel: t('submit'),
    onSubmit: (text) => appeal.mutateAsync({ path: { id: targetId }, body: { text } }),
  };
  return <PromptSheet prompt={isOpen ? prompt : null} onClose={onClose} />;
}
