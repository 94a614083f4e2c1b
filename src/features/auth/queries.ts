import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { toApiError } from '@/api/errors';
import { getNicknameAvailabilityOptions } from '@/api/generated/@tanstack/react-query.gen';
import { limits } from '@/api/generated/limits.gen';
import { completeRegistration, requestCode, verifyCode } from '@/api/generated/sdk.gen';
import type {
  CodeVerification,
  NicknameCheck,
  Registration,
  SocialProvider,
} from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import { showToast } from '@/components/ui/Toast';
import { usePendingCode, type CodeRecipient, type PendingCode } from '@/features/auth/pendingCode';
import { useSession } from '@/features/auth/SessionProvider';
import { authorizeWithProvider } from '@/features/auth/socialSignIn';
import { countCharacters } from '@/lib/text';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';
import { useServices } from '@/services/ServicesContext';

/** A refusal within the resend interval is no failure: the user can enter the earlier code. */
async function sendCode(recipient: CodeRecipient): Promise<PendingCode> {
  try {
    const { data } = await requestCode({ body: { email: recipient.email } });
    return { ...recipient, resendAt: getServerTime() + data.resendAfterSeconds * 1000 };
  } catch (error) {
    const { code, message, retryAfterSeconds = 0 } = toApiError(error);
    if (code !== 'code_already_sent') throw error;
    showToast({ message });
    return { ...recipient, resendAt: getServerTime() + retryAfterSeconds * 1000 };
  }
}

export function useRequestCodeMutation(): WriteMutation<PendingCode, CodeRecipient> {
  const { setPendingCode } = usePendingCode();
  return useWriteMutation({
    mutationFn: sendCode,
    onSuccess: (pendingCode) => setPendingCode(pendingCode),
    showsError: false,
  });
}

export function useVerifyCodeMutation(): WriteMutation<void, CodeVerification> {
  const { signIn } = useSession();
  return useWriteMutation({
    mutationFn: async (body) => signIn((await verifyCode({ body })).data),
    showsError: false,
  });
}

type SocialOutcome = 'cancelled' | 'signedIn' | 'codeRequired';

export function useSocialSignInMutation(): WriteMutation<SocialOutcome, SocialProvider> {
  const services = useServices();
  const { signIn } = useSession();
  const { setPendingCode } = usePendingCode();

  async function signInWithProvider(provider: SocialProvider): Promise<SocialOutcome> {
    const result = await authorizeWithProvider(services, provider);
    if (!result) return 'cancelled';
    if ('linkToken' in result) {
      const { email, linkToken } = result;
      setPendingCode(await sendCode({ email, link: { provider, linkToken } }));
      return 'codeRequired';
    }
    await signIn(result);
    return 'signedIn';
  }

  return useWriteMutation({ mutationFn: signInWithProvider });
}

export function useRegistrationMutation(): WriteMutation<void, Registration> {
  const { updateUser } = useSession();
  return useWriteMutation({
    mutationFn: async (body) => updateUser((await completeRegistration({ body })).data),
    showsError: false,
  });
}

/** Sends no request while `nickname` is too short. An invalid one fails with the reason. */
export function useNicknameAvailabilityQuery(nickname: string): UseQueryResult<NicknameCheck> {
  return useQuery({
    ...getNicknameAvailabilityOptions({ query: { nickname } }),
    enabled: countCharacters(nickname) >= limits.Registration.nickname.minLength,
  });
}
