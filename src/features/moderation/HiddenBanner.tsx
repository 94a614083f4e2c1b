import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { AppealSheet } from '@/features/moderation/AppealSheet';
import { useRestrictionQuery } from '@/features/moderation/queries';
import type { ReportTarget } from '@/features/moderation/ReportSheet';
import { useRestrictionText } from '@/features/moderation/useRestrictionText';

interface HiddenBannerProps extends ReportTarget {
  style?: StyleProp<ViewStyle>;
}

/** Tells the owner why their content is hidden, and offers the appeal. */
export function HiddenBanner({ targetType, targetId, style }: HiddenBannerProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatReason, formatAppealStatus } = useRestrictionText();
  const { data: restriction } = useRestrictionQuery(targetId);
  const [isAppealOpen, setIsAppealOpen] = useState(false);
  const lines = [
    restriction ? formatReason(restriction) : t('hidden.unknownReason'),
    restriction?.appeal && formatAppealStatus(restriction.appeal),
  ];
  const appealAction = { label: t('appeal.action'), onPress: (): void => setIsAppealOpen(true) };
  return (
    <>
      <Notice
        tone="warning"
        icon={EyeOff}
        title={t(`hidden.title.${targetType}`)}
        message={lines.filter(Boolean).join('\n')}
        action={restriction?.appeal === null ? appealAction : undefined}
        style={style}
      />
      <AppealSheet
        targetId={targetId}
        isOpen={isAppealOpen}
        onClose={() => setIsAppealOpen(false)}
      />
    </>
  );
}
