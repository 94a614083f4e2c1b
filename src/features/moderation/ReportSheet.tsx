import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { Report, ReportReason, ReportTargetType } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/form/FormTextField';
import { createChoiceSchema, createTextSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { getDiscardWarningProps } from '@/components/form/useDiscardWarning';
import { useSheetForm } from '@/components/form/useSheetForm';
import { createOverlayChannel } from '@/components/ui/overlayChannel';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useReportMutation } from '@/features/moderation/queries';
import { spacing } from '@/theme/tokens';

export interface ReportTarget {
  targetType: Exclude<ReportTargetType, 'trade'>;
  targetId: string;
}

/** The reasons offered for each type, most likely first. */
const REASONS: Record<ReportTarget['targetType'], ReportReason[]> = {
  post: ['spam', 'abuse', 'counterfeit', 'scam', 'other'],
  comment: ['abuse', 'spam', 'scam', 'other'],
  listing: ['counterfeit', 'scam', 'spam', 'abuse', 'other'],
  user: ['scam', 'abuse', 'spam', 'counterfeit', 'other'],
  message: ['scam', 'abuse', 'spam', 'counterfeit', 'other'],
  review: ['abuse', 'spam', 'other'],
  reply: ['abuse', 'spam', 'other'],
};

const schema = v.object({
  reason: createChoiceSchema<ReportReason>(),
  details: createTextSchema(limits.NewReport.details),
});

const { setRequest, useRequest } = createOverlayChannel<ReportTarget>();

export function showReportSheet(target: ReportTarget): void {
  setRequest(target);
}

export function ReportSheetHost(): ReactElement {
  const { t } = useTranslation('moderation');
  const target = useRequest();
  const report = useReportMutation();
  const form = useSheetForm(target !== null, {
    schema,
    defaultValues: { reason: '', details: '' },
    onSubmit: async (values) => {
      if (target) confirmReport(await report.mutateAsync({ body: { ...target, ...values } }));
    },
  });
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const hasDetails = useWatch({ control: form.control, name: 'details' }) !== '';
  const options = (target ? REASONS[target.targetType] : []).map((value) => ({
    value,
    label: t(`reasons.${value}.label`),
    subtitle: t(`reasons.${value}.description`),
  }));

  function confirmReport({ state }: Report): void {
    setRequest(null);
    showToast({
      message: t(state === 'open' ? 'report.sent' : 'report.alreadyReviewed'),
      tone: 'success',
    });
  }

  return (
    <Sheet
      isOpen={target !== null}
      {...getDiscardWarningProps(hasDetails, () => setRequest(null))}

      title={target ? t(`report.title.${target.targetType}`) : ''}
      footer={
        <SubmitButton form={form} label={t('report.submit')} disabled={reason.value === ''} />
      }
    >
      <View style={styles.reasons}>
        <Text variant="label" tone="secondary">
          {t(target?.targetType === 'message' ? 'report.chatDisclosure' : 'report.anonymity')}
        </Text>
        <RadioGroup
          label={t('report.reason')}
          options={options}
          value={reason.value}
          onChange={reason.onChange}
        />
      </View>
      <FormTextField
        control={form.control}
        name="details"
        label={t('report.details')}
        placeholder={t('report.detailsPlaceholder')}
        maxCharacters={limits.NewReport.details.maxLength}
        multiline
        isOptional
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
