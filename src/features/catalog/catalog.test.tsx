import { eventState } from '@test/api/handlers/events';
import { postState } from '@test/api/handlers/posts';
import { buildEvent } from '@test/builders/event';
import { buildPost } from '@test/builders/post';
import { catalogState } from '@test/api/handlers/catalog';
import { api } from '@test/api/server';
import { buildBrand, buildCollab, type TestBrand, type TestCollab } from '@test/builders/catalog';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { BrandPickerSheet } from '@/features/brands/BrandPickerSheet';
import { CollabPickerSheet } from '@/features/collabs/CollabPickerSheet';

async function openCollab(overrides: Partial<TestCollab> = {}) {
  const collab = buildCollab({ id: 'runner', ...overrides });
  catalogState.collabs = [collab];
  const app = await renderApp({ url: '/collabs/runner' });
  await screen.findByRole('heading', { name: collab.title });
  return app;
}

function openBrand(overrides: Partial<TestBrand> = {}) {
  catalogState.brands = [buildBrand({ id: 'hanul', ...overrides })];
  return renderApp({ url: '/brands/hanul' });
}

describe('Collab detail', () => {
  test('records one view', async () => {
    await openCollab();

    await pressButton('Like Patchwork Runner');

    expect(api.getRequests('recordCollabView')).toMatchObject([{ path: { id: 'runner' } }]);
  });

  test('a partner opens its page', async () => {
    catalogState.brands = [buildBrand({ id: 'hanul' })];
    const app = await openCollab({ partners: catalogState.brands });

    await pressButton(/^Hanul Athletic/);

    expect(app.getPathname()).toBe('/brands/hanul');
  });

  test('each partner has its own Follow toggle', async () => {
    await openCollab({
      partners: [buildBrand(), buildBrand({ id: 'jogak', name: 'Jogak Studio' })],
    });

    await pressButton('Follow Jogak Studio');

    expect(api.getRequests('followTarget')).toMatchObject([
      { path: { type: 'brand', id: 'jogak' } },
    ]);
  });

  test('lists its events', async () => {
    eventState.events = [buildEvent()];

    await openCollab();

    await screen.findByText('Moon Runner raffle');
    expect(api.getRequests('listEvents')).toMatchObject([{ query: { collabId: 'runner' } }]);
  });

  test('lists the posts that tag it', async () => {
    postState.posts = [buildPost({ taggedCollabIds: ['runner'] }), buildPost()];

    await openCollab();

    expect(await screen.findAllByRole('link', { name: /Trench season/ })).toHaveLength(1);
  });

  test('a Picks deal shows its percentage, the reduced price and the retail price', async () => {
    await openCollab({ priceKrw: 89_000, discountPct: 20 });

    expect(
      screen.getByLabelText('Patchwork Runner, 20% off, ₩71,200, was ₩89,000'),
    ).toHaveTextContent('20%₩71,200₩89,000');
  });

  test('Remind me saves a reminder', async () => {
    await openCollab();

    await pressButton('Remind me');

    expect(api.getRequests('setCollabReminder')).toMatchObject([{ path: { id: 'runner' } }]);
  });

  test('Reminder on removes the reminder', async () => {
    await openCollab({ hasReminder: true });

    await pressButton('Reminder on');

    expect(api.getRequests('deleteCollabReminder')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
  });

  test('Remind me disappears at the release time', async () => {
    await openCollab({ releaseAt: new Date(Date.now() + 60_000).toISOString() });
    expect(screen.getByRole('button', { name: 'Remind me' })).toBeOnTheScreen();

    await advanceTime(120_000);

    expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull();
  });

  test('the shop button opens the shop link', async () => {
    const app = await openCollab({ shopUrl: 'https://shop.example.com/runner' });

    await pressButton('Go to shop');

    expect(app.services.openWebPage).toHaveBeenCalledWith('https://shop.example.com/runner');
  });

  test('Share sends the title and the share link', async () => {
    const app = await openCollab({ shareUrl: 'https://example.com/share/collab/runner' });

    await pressButton('Share');

    expect(app.services.shareLink).toHaveBeenCalledWith({
      title: 'Patchwork Runner',
      url: 'https://example.com/share/collab/runner',
    });
  });

  test('a draft is marked as a preview and cannot be shared', async () => {
    await openCollab({ status: 'draft' });

    expect(screen.getByText(/^Preview of a draft/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('an invisible collab is no longer available', async () => {
    await renderApp({ url: '/collabs/unpublished' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('Go back leaves an unavailable collab', async () => {
    const app = await renderApp({ url: '/collabs/unpublished' });

    await pressButton('Go back');

    expect(app.getPathname()).toBe('/');
  });
});

describe('Brand page', () => {
  test('lists the collabs of its brand', async () => {
    api.on('listCollabs', ({ query }) => ({
      items: query.brandId === 'hanul' ? [buildCollab({ title: 'Tiger High' })] : [],
      nextCursor: null,
    }));

    await openBrand();

    expect(await screen.findByRole('link', { name: /Tiger High/ })).toBeOnTheScreen();
  });

  test('says so when the brand has no collabs', async () => {
    await openBrand();

    expect(await screen.findByText('No collabs yet')).toBeOnTheScreen();
  });

  test('unfollowing lowers the follower count', async () => {
    await openBrand({ isFollowing: true, followerCount: 2 });

    await pressButton('Following Hanul Athletic');

    expect(screen.getByText('Brand · 1 follower')).toBeOnTheScreen();
    expect(api.getRequests('unfollowTarget')).toMatchObject([
      { path: { type: 'brand', id: 'hanul' } },
    ]);
  });
});

describe('pickers', () => {
  test('selecting a collab reports it and closes the sheet', async () => {
    catalogState.collabs = [buildCollab({ id: 'runner' })];
    const picker = { isOpen: true, onSelect: jest.fn(), onClose: jest.fn() };
    await renderApp({ routes: { '(app)/(tabs)/index': () => <CollabPickerSheet {...picker} /> } });

    await pressButton(/Patchwork Runner/);

    expect(picker.onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: 'runner' }));
    expect(picker.onClose).toHaveBeenCalledTimes(1);
  });

  test('a selected brand cannot be selected again', async () => {
    catalogState.brands = [buildBrand({ id: 'hanul' })];
    const picker = {
      isOpen: true,
      selectedIds: ['hanul'],
      onSelect: jest.fn(),
      onClose: jest.fn(),
    };

    await renderApp({ routes: { '(app)/(tabs)/index': () => <BrandPickerSheet {...picker} /> } });

    expect(await screen.findByRole('button', { name: /Hanul Athletic/ })).toBeDisabled();
  });
});
