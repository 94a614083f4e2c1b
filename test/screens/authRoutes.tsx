import { fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import type { Account } from '@/api/generated/types.gen';
import { useSession } from '@/features/auth/SessionProvider';

import { issueTokens, sessionState } from '../api/handlers/session';
import { advanceTime } from '../renderApp';

function InstantSignInScreen() {
  const { signIn } = useSession();
  return (
    <Button
      title="Instant sign-in"
      onPress={() => signIn({ ...issueTokens(), user: sessionState.account })}
    />
  );
}

/** Replaces the sign-in flow in tests of what happens around it. */
export const authRoutes = {
  '(auth)/sign-in': InstantSignInScreen,
  register: () => <Text>Registration</Text>,
};

/** Signs `user` in through `authRoutes`. */
export async function signInAs(user: Account) {
  sessionState.account = user;
  fireEvent.press(await screen.findByRole('button', { name: /instant sign-in/i }));
  await advanceTime(0);
}
