import { useTranslation } from 'react-i18next';

import type { Appeal, Restriction } from '@/api/generated/types.gen';

interface RestrictionText {
  formatReason: (restriction: Restriction) => string;
  formatAppealStatus: (appeal: Appeal) => string;
}

/** Describes a restriction to its owner. */
export function useRestrictionText(): RestrictionText {
  const { t } = useTranslation('moderation');
  return {
    formatReason: ({ reason, reportReason }) =>
      reason === null
        ? t('hidden.automaticReason', { reason: t(`reasons.${reportReason ?? 'other'}.label`) })
        : t('hidden.moderatorReason', { reason }),
    formatAppealStatus: ({ state, response }) =>
      response === null ? t(`appeal.states.${state}`) : t('appeal.response', { response }),
  };
}
