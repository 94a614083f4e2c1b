import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function renderRegistration() {
  return renderApp({
    url: '/register',
    user: buildAccount({ nickname: null, isRegistered: false }),
  });
}

function enterNickname(nickname: string) {
  fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
}

function toggleCheckbox(name: string | RegExp) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

async function submitRegistration(nickname: string) {
  enterNickname(nickname);
  toggleCheckbox('Agree to all');
  await pressButton('Join Twofold');
}

test('registering sends the nickname with both confirmations and opens the tabs', async () => {
  await renderRegistration();

  await submitRegistration(' 미나 ');

  expect(api.getRequests('completeRegistration')).toMatchObject([
    { body: { nickname: '미나', avatarUrl: null, ageConfirmed: true, termsAccepted: true } },
  ]);
  expect(await screen.findByRole('tab', { name: 'My page' })).toBeOnTheScreen();
});

test('a chosen avatar is uploaded and registered', async () => {
  await renderRegistration();
  await pressButton('Profile photo: Add a photo');
  await pressButton('Choose from library');

  await submitRegistration('mina');

  expect(api.getRequests('completeRegistration')).toMatchObject([
    { body: { avatarUrl: 'http://media.test/photo.jpg' } },
  ]);
});

test.each([/^I’m 14 or older/, /Terms/, /Privacy Policy/])(
  'the unchecked consent %s blocks the registration',
  async (name) => {
    await renderRegistration();
    enterNickname('mina');
    toggleCheckbox('Agree to all');
    toggleCheckbox(name);

    await pressButton('Join Twofold');

    expect(screen.getByText('Check all three to join.')).toBeOnTheScreen();
    expect(api.getRequests('completeRegistration')).toEqual([]);
  },
);

test.each([
  ['미', 'Use at least 2 characters.'],
  ['미'.repeat(21), 'Use 20 characters or fewer.'],
])('the nickname %s is refused for its length', async (nickname, expectedMessage) => {
  await renderRegistration();

  await submitRegistration(nickname);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['available', 'This nickname is available.'],
  ['taken', 'Someone already has this nickname.'],
  ['reserved', 'This name is reserved for a brand or our staff.'],
] as const)('a nickname that is %s says so while typing', async (availability, expectedText) => {
  await renderRegistration();
  api.on('getNicknameAvailability', () => ({ availability }));

  enterNickname('mina');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('fast typing checks only the final nickname', async () => {
  await renderRegistration();

  for (const nickname of ['mi', 'min', 'mina']) {
    enterNickname(nickname);
    await advanceTime(100);
  }
  await screen.findByText('This nickname is available.');

  expect(api.getRequests('getNicknameAvailability')).toMatchObject([
    { query: { nickname: 'mina' } },
  ]);
});

test('a nickname that is taken at submission shows the error beside the field', async () => {
  await renderRegistration();
  api.on('completeRegistration', () => {
    throw new HttpError(409, 'nickname_taken', 'Just taken.', { nickname: 'Just taken.' });
  });

  await submitRegistration('mina');

  expect(screen.getByHintText('Just taken.')).toHaveDisplayValue('mina');
});

test('reading the privacy policy keeps the typed nickname', async () => {
  await renderRegistration();
  enterNickname('mina');

  await pressButton('Read the Privacy Policy');
  await screen.findByText('Text of privacy');
  await pressButton('Back');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('mina');
});

test('leaving the registration signs out', async () => {
  const app = await renderRegistration();

  await pressButton('Back');
  await pressButton('Leave');

  expect(app.getPathname()).toBe('/sign-in');
});
