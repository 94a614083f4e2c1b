import Check from 'lucide-react-native/icons/check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import type { ManagedClaim } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { playHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { StateView } from '@/components/ui/StateView';
import { ClaimWinnerRow } from '@/features/studio/claims/ClaimWinnerRow';
import { useRedeemCodeMutation } from '@/features/studio/claims/queries';
import { i18n } from '@/i18n/i18n';

const CODE_LENGTH = 12;

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** `1234-5678-9012`, as the winner's screen shows it. */
function formatCode(text: string): string {
  return extractDigits(text).replace(/(\d{4})(?=\d)/g, '$1-');
}

const redemptionSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform(extractDigits),
    v.length(CODE_LENGTH, () => i18n.t('claims.redeem.invalid', { ns: 'studio' })),
  ),
});

export function RedeemScreen(): ReactElement {
  const [claim, setClaim] = useState<ManagedClaim | null>(null);
  return claim ? (
    <RedemptionResult claim={claim} onContinue={() => setClaim(null)} />
  ) : (
    <RedemptionForm onRedeemed={setClaim} />
  );
}

function RedemptionForm({
  onRedeemed,
}: {
  onRedeemed: (claim: ManagedClaim) => void;
}): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims.redeem' });
  const { mutateAsync: redeemCode } = useRedeemCodeMutation();
  const form = useAppForm({
    schema: redemptionSchema,
    defaultValues: { code: '' },
    warnsBeforeDiscard: false,
    onSubmit: (body) => redeemCode({ body }),
    onSuccess: (claim) => {
      playHaptic('success');
      onRedeemed(claim);
    },
  });
  return (
    <FormScreen title={t('title')} footer={<SubmitButton form={form} label={t('submit')} />}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('code')}
        hint={t('hint')}
        icon={TicketCheck}
        placeholder="0000-0000-0000"
        formatText={formatCode}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={form.submit}
        autoFocus
      />
      <Notice title={t('note.title')} message={t('note.message')} />
    </FormScreen>
  );
}

interface RedemptionResultProps {
  claim: ManagedClaim;
  onContinue: () => void;
}

function RedemptionResult({ claim, onContinue }: RedemptionResultProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims.redeem' });
  return (
    <Screen title={t('title')} footer={<Button label={t('another')} onPress={onContinue} />}>
      <ScreenScroll gap={0}>
        <View role="alert">
          <StateView
            kind="empty"
            icon={PackageCheck}
            title={t('success')}
            message={claim.eventTitle}
          />
        </View>
        <Card>
          <ClaimWinnerRow
            claim={claim}
            trailing={<Badge label={t('redeemed')} icon={Check} tone="success" />}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
