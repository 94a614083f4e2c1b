import { sessionState } from '@test/api/handlers/session';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import type { SocialProvider } from '@/api/generated/types.gen';

function renderSignIn(socialProviders: SocialProvider[] = [], url = '/sign-in') {
  sessionState.account = buildAccount({ nickname: null, isRegistered: false });
  api.on('getConfig', () => ({
    socketUrl: 'http://socket.test',
    serverTime: new Date().toISOString(),
    socialProviders,
  }));
  return renderApp({ url, user: null });
}

async function submitEmail(email = 'mina@example.com') {
  const app = await renderSignIn();
  await typeText('Email address', email);
  await pressButton('Send me a code');
  return app;
}

test('sign-in says that Twofold is an intermediary', async () => {
  await renderSignIn();

  expect(screen.getByText(/^Twofold is an intermediary/)).toBeOnTheScreen();
});

test('Back from a deep-linked legal document opens sign-in', async () => {
  const app = await renderSignIn([], '/legal/terms');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/sign-in');
});

describe('the email step', () => {
  test('requests a code for the normalized address', async () => {
    await submitEmail(' Mina@Example.com ');

    expect(api.getRequests('requestCode')).toMatchObject([{ body: { email: 'mina@example.com' } }]);
    expect(screen.getByText('mina@example.com')).toBeOnTheScreen();
  });

  test.each([
    new HttpError(422, 'validation_failed', 'Not an address.', { email: 'Not an address.' }),
    new HttpError(503, 'mail_unavailable', 'No mail was sent.'),
  ])('shows the message of $code and keeps the address', async (error) => {
    api.failOnce('requestCode', error);

    await submitEmail('mina@example');

    expect(screen.getByText(error.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mina@example');
  });

  test('continues when a code was sent moments ago', async () => {
    api.failOnce(
      'requestCode',
      new HttpError(429, 'code_already_sent', 'We just sent you a code.'),
    );

    const app = await submitEmail();

    expect(app.getPathname()).toBe('/verify');
  });

  test('is disabled offline', async () => {
    const app = await renderSignIn();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
  });
});

describe('the code step', () => {
  test.each(['482913', ' 482 913 ', '77482913', 'Code: 482913. Enter it within 10 minutes.'])(
    'submits "%s" by itself',
    async (text) => {
      const app = await submitEmail();

      await typeText('6-digit code', text);

      expect(api.getRequests('verifyCode')).toMatchObject([{ body: { code: '482913' } }]);
      expect(app.getPathname()).toBe('/register');
    },
  );

  test('clears a refused code and shows the reason', async () => {
    await submitEmail();
    api.failOnce('verifyCode', new HttpError(400, 'code_incorrect', 'Tries left: 4'));

    await typeText('6-digit code', '000000');

    expect(await screen.findByText('Tries left: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code for a retry after a server failure', async () => {
    const app = await submitEmail();
    api.failOnce('verifyCode', new HttpError(500, 'internal_error', 'Something went wrong.'));
    await typeText('6-digit code', '482913');

    await pressButton('Continue');

    expect(app.getPathname()).toBe('/register');
  });

  test('counts down to the next code', async () => {
    await submitEmail();

    await advanceTime(10_250);

    expect(screen.getByRole('button', { name: 'Send a new code in 20s' })).toBeDisabled();
  });

  test('sends a new code after the countdown', async () => {
    await submitEmail();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(api.getRequests('requestCode')).toHaveLength(2);
  });

  test('returns to the typed address to change it', async () => {
    await submitEmail('mina@exmaple.com');

    await pressButton('Change email address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mina@exmaple.com');
  });

  test('cannot be opened by a link', async () => {
    const app = await renderSignIn([], '/verify?email=mina@example.com&linkToken=foreign');

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('social sign-in', () => {
  test('has a button only for a configured provider', async () => {
    await renderSignIn(['kakao']);

    expect(await screen.findByRole('button', { name: /Continue with/ })).toHaveAccessibleName(
      'Continue with Kakao',
    );
  });

  test('redeems the code with the verifier of the challenge that it sent', async () => {
    const { services } = await renderSignIn(['google']);

    await pressButton('Continue with Google');

    const { code, codeVerifier } = api.getRequests('exchangeSocialCode')[0]!.body;
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    expect(code).toBe('social-code');
    expect(services.authBrowser.openSession).toHaveBeenCalledWith(
      `http://api.test/auth/social/google/start?codeChallenge=${codeChallenge}&redirectUri=twofold%3A%2F%2Fsign-in`,
    );
  });

  test.each([null, 'twofold://sign-in?error=cancelled'])(
    'shows no error for the cancellation result %s',
    async (redirectUrl) => {
      const { services } = await renderSignIn(['google']);
      services.authBrowser.openSession.mockResolvedValue(redirectUrl);

      await pressButton('Continue with Google');

      expect(screen.queryByText(/couldn’t|went wrong/)).toBeNull();
      expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
    },
  );

  test('names the provider that failed', async () => {
    const { services } = await renderSignIn(['apple']);
    services.authBrowser.openSession.mockResolvedValue('twofold://sign-in?error=provider_error');

    await pressButton('Continue with Apple');

    expect(screen.getByText(/We couldn’t sign you in with Apple/)).toBeOnTheScreen();
  });

  test('asks for the code of the account that has the same email', async () => {
    await renderSignIn(['google']);
    api.on('exchangeSocialCode', () => ({ email: 'mina@example.com', linkToken: 'link-1' }));

    await pressButton('Continue with Google');
    await typeText('6-digit code', '482913');

    expect(api.getRequests('verifyCode')).toMatchObject([
      { body: { email: 'mina@example.com', code: '482913', linkToken: 'link-1' } },
    ]);
  });
});
