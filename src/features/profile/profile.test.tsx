import { eventState } from '@test/api/handlers/events';
import { marketState } from '@test/api/handlers/market';
import { buildEntry } from '@test/builders/entry';
import { buildEvent } from '@test/builders/event';
import { buildListing } from '@test/builders/listing';
import { profileState } from '@test/api/handlers/profiles';
import { buildPage } from '@test/api/buildPage';
import { api } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildCollab } from '@test/builders/catalog';
import { buildId } from '@test/builders/id';
import { buildProfile } from '@test/builders/profile';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

test.each([
  { trustScore: null, tradeCount: 1, expectedText: 'New · 1 trade' },
  { trustScore: 5, tradeCount: 12, expectedText: '5.0 · 12 trades' },
])('My page shows "$expectedText"', async ({ expectedText, ...account }) => {
  await renderApp({ url: '/me', user: buildAccount(account) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Liked lists the records of the chosen type', async () => {
  const collab = buildCollab({ title: 'Moon Runner' });
  const item = { id: collab.id, type: 'collab', collab, post: null, article: null } as const;
  api.on('listMyLikes', ({ query }) => buildPage(query.type === 'collab' ? [item] : []));
  await renderApp({ url: '/me' });

  fireEvent.press(screen.getByRole('tab', { name: 'Liked' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Collabs' }));

  expect(await screen.findByText('Moon Runner')).toBeOnTheScreen();
});

test.each([
  ['Listings', 'Tiger High'],
  ['Entries', 'Moon Runner raffle'],
])('the %s tab of My page shows "%s"', async (tabName, expectedTitle) => {
  const user = buildAccount();
  marketState.listings = [buildListing({ sellerId: user.id })];
  eventState.entries = [{ ...buildEntry(), event: buildEvent(), needsAction: false }];
  await renderApp({ url: '/me', user });

  fireEvent.press(screen.getByRole('tab', { name: tabName }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('My page signs out from its menu', async () => {
  const app = await renderApp({ url: '/me' });

  for (const name of ['More', 'Sign out', 'Sign out']) await pressButton(name);

  expect(app.getPathname()).toBe('/sign-in');
});

test('My page shows a saved bio', async () => {
  await renderApp({ url: '/me' });
  await pressButton('Edit profile');

  fireEvent.changeText(screen.getByLabelText('Bio'), 'Collects runners');
  await pressButton('Save');

  expect(await screen.findByText('Collects runners')).toBeOnTheScreen();
});

test('Edit profile does not check the unchanged nickname', async () => {
  await renderApp({ url: '/me' });

  await pressButton('Edit profile');

  expect(api.getRequests('getNicknameAvailability')).toEqual([]);
});

test('following a member raises the count on their profile', async () => {
  const profile = buildProfile({ followerCount: 1207 });
  profileState.profiles = [profile];
  await renderApp({ url: `/users/${profile.id}` });

  await pressButton('Follow mina');

  expect(screen.getByText('1,208', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an invisible profile is no longer available', async () => {
  await renderApp({ url: `/users/${buildId()}` });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a follower list offers Follow for everyone but the current user', async () => {
  const [user, profile] = [buildAccount({ nickname: 'jun' }), buildProfile()];
  profileState.profiles = [profile];
  api.on('listFollowers', () =>
    buildPage([buildProfile({ id: user.id, nickname: 'jun' }), buildProfile({ nickname: 'yuna' })]),
  );
  await renderApp({ url: `/users/${profile.id}`, user });

  await pressButton(/Followers/);

  expect(await screen.findByRole('button', { name: 'Follow yuna' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow jun' })).not.toBeOnTheScreen();
});

test.each([
  {
    sharedCollabs: { name: 'Ink High', count: 1 },
    sharedBrands: { name: 'Hanul', count: 3 },
    expectedText: 'Also wears Ink High',
  },
  {
    sharedCollabs: null,
    sharedBrands: { name: 'Hanul', count: 3 },
    expectedText: 'Also follows Hanul and 2 more',
  },
  { sharedCollabs: null, sharedBrands: null, expectedText: 'Recently shared an outfit' },
])(
  'Discover explains a suggestion with "$expectedText"',
  async ({ expectedText, ...interests }) => {
    api.on('listSuggestedUsers', () =>
      buildPage([{ ...buildProfile(), ...interests, recentImages: [] }]),
    );

    await renderApp({ url: '/discover?filter=member' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
