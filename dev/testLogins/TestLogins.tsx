import axios from 'axios';
import type { ReactElement } from 'react';

import { toApiError } from '@/api/errors';
import { requestCode, verifyCode } from '@/api/generated/sdk.gen';
import type { SignIn } from '@/api/generated/types.gen';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { TextLink } from '@/components/ui/TextLink';
import { showToast } from '@/components/ui/Toast';
import { useSession } from '@/features/auth/SessionProvider';

import { getAccountEmail, testAccounts } from './testAccounts';

async function openTestSession(codeRelayUrl: string, accountKey: string): Promise<SignIn> {
  const email = getAccountEmail(accountKey);
  await requestCode({ body: { email } });
  const relayResponse = await axios.get<{ code: string }>(`${codeRelayUrl}/${accountKey}`);
  const { data: session } = await verifyCode({ body: { email, code: relayResponse.data.code } });
  return session;
}

function showError(error: unknown): void {
  showToast({ message: toApiError(error).message, tone: 'danger' });
}

export function TestLogins({ codeRelayUrl }: { codeRelayUrl: string }): ReactElement {
  const { signIn } = useSession();
  const title = 'Test logins';
  const actions = testAccounts.map(({ key, label }) => ({
    label,
    subtitle: getAccountEmail(key),
    onPress: () => openTestSession(codeRelayUrl, key).then(signIn).catch(showError),
  }));

  return (
    <TextLink label={title} tone="secondary" onPress={() => showActionMenu({ title, actions })} />
  );
}
