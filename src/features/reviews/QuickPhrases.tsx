import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TradeRole } from '@/api/generated/types.gen';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

const PHRASES_BY_AUTHOR_ROLE = {
  buyer: {
    positive: ['asDescribed', 'onTime', 'quickReplies', 'wellPacked', 'friendly'],
    critical: ['notAsDescribed', 'late', 'slowReplies'],
  },
  seller: {
    positive: ['onTime', 'promptPayment', 'quickReplies', 'friendly'],
    critical: ['late', 'haggled', 'slowReplies'],
  },
} as const;

interface QuickPhrasesProps {
  authorRole: TradeRole;
  isCritical: boolean;
  comment: string;
  onCommentChange: (comment: string) => void;
}

function togglePhrase(comment: string, phrase: string): string {
  const parts = comment.includes(phrase) ? comment.split(phrase) : [comment, phrase];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

/** Chips that each add a sentence to the comment, or remove it. */
export function QuickPhrases({
  authorRole,
  isCritical,
  comment,
  onCommentChange,
}: QuickPhrasesProps): ReactElement {
  const { t } = useTranslation('reviews');
  const names = PHRASES_BY_AUTHOR_ROLE[authorRole][isCritical ? 'critical' : 'positive'];
  const phrases = names.map((name) => t(`phrases.${name}`));
  return (
    <ChipRow isScrollable>
      {phrases.map((phrase) => (
        <Chip
          key={phrase}
          label={phrase}
          isSelected={comment.includes(phrase)}
          onPress={() => onCommentChange(togglePhrase(comment, phrase))}
        />
      ))}
    </ChipRow>
  );
}
