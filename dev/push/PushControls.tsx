import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';

import { listCollabs } from '@/api/generated/sdk.gen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Text } from '@/components/ui/Text';
import { getLanguage } from '@/i18n/i18n';
import { usePreference } from '@/lib/storedPreference';
import { useWriteMutation } from '@/query/useWriteMutation';
import type { PushAlert, PushPermission } from '@/services/pushGateway';

import type { FakePushGateway } from './FakePushGateway';

const PERMISSION_OPTIONS: { value: PushPermission; label: string }[] = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
];

const SCRIPT = [
  { kind: 'new_collab', en: 'Just announced: {title}', ko: '새 콜라보가 공개됐어요: {title}' },
  { kind: 'release', en: '{title} is out now', ko: '{title} 발매가 시작됐어요' },
] as const;

/** Each step is about a published collab, so that tapping its alert opens a real screen. */
async function buildScriptedAlert(stepIndex: number): Promise<PushAlert> {
  const { data } = await listCollabs();
  const collab = data.items[stepIndex % data.items.length];
  const step = SCRIPT[stepIndex % SCRIPT.length];
  if (!collab || !step) throw new Error('A scripted notification needs a published collab');
  const body = step[getLanguage()].replace('{title}', () => collab.title);
  return { id: randomUUID(), kind: step.kind, targetType: 'collab', targetId: collab.id, body };
}

/** Sets the permission of `gateway` and makes it emit scripted notifications. */
export function PushControls({ gateway }: { gateway: FakePushGateway }): ReactElement {
  const queryClient = useQueryClient();
  const permission = usePreference(gateway.permission);
  const [stepIndex, setStepIndex] = useState(0);
  const { mutate: emitStep } = useWriteMutation({
    mutationFn: buildScriptedAlert,
    onSuccess(alert) {
      gateway.emitPush(alert);
      setStepIndex(stepIndex + 1);
    },
  });

  async function changePermission(value: PushPermission): Promise<void> {
    await gateway.permission.set(value);
    await queryClient.invalidateQueries();
  }

  return (
    <Card>
      <Text role="heading" variant="labelStrong" tone="secondary">
        Development: fake push gateway
      </Text>
      <ChoiceChips options={PERMISSION_OPTIONS} value={permission} onChange={changePermission} />
      <Button
        label="Send a scripted push"
        icon={Send}
        variant="tonal"
        onPress={() => emitStep(stepIndex)}
      />
    </Card>
  );
}
