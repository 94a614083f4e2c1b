import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { CaseSummary, ModerationAction } from '@/api/generated/types.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import { showToast } from '@/components/ui/Toast';
import { isPenalty } from '@/features/studio/moderation/actions';
import { findMainReason } from '@/features/studio/moderation/caseSelectors';
import { useActionMutation } from '@/features/studio/moderation/queries';

interface ActionSheetProps {
  summary: CaseSummary;
  /** Null closes the sheet. */
  action: ModerationAction | null;
  onClose: () => void;
}

/** States the effect of `action` and asks for its reason. */
export function ActionSheet({ summary, action, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation('moderator');
  const creation = useActionMutation();
  const { targetType, targetId } = summary;
  const violation = t(`suggestedReasons.${findMainReason(summary) ?? 'other'}`);
  const suggestedReasons: Partial<Record<ModerationAction, string>> = {
    hide: violation,
    suspend: violation,
    dismiss: t('suggestedReasons.none'),
  };
  const prompt: Prompt | null = action && {
    title: t(`actions.${action}.title`),
    message: t(`actions.${action}.effect`),
    field: { label: t('case.reason'), multiline: true },
    textLimits: limits.NewModerationAction.reason,
    initialText: targetType === 'trade' ? undefined : suggestedReasons[action],
    submitLabel: t(`actions.${action}.label`),
    isDestructive: isPenalty(action),
    onSubmit: async (reason): Promise<void> => {
      await creation.mutateAsync({ body: { targetType, targetId, action, reason } });
      showToast({ message: t(`actions.${action}.done`), tone: 'success' });
    },
  };
  return <PromptSheet prompt={prompt} onClose={onClose} />;
}
