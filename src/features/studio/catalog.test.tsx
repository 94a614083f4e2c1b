import { findById } from '@test/api/findById';
import { catalogState } from '@test/api/handlers/catalog';
import { sessionState } from '@test/api/handlers/session';
import { addManagedBrand } from '@test/api/handlers/studio';
import { buildPage } from '@test/api/buildPage';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildBrand, buildCollab, sneakersCategory } from '@test/builders/catalog';
import { buildId } from '@test/builders/id';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Collab } from '@/api/generated/types.gen';

const admin = buildAccount({ roles: ['admin'] });

async function openOwnCollab(overrides: Partial<Collab>) {
  const { brand, user } = addManagedBrand();
  const partners = [brand, buildBrand({ name: 'Jogak Studio' })];
  const collab = Object.assign(buildCollab({ partners }), overrides);
  catalogState.collabs.push(collab);
  const app = await renderApp({ user, url: `/studio/collabs/${collab.id}` });
  return { app, collab };
}

function openOwnDraft() {
  return openOwnCollab({ status: 'draft', publishedAt: null });
}

test.each([
  { brandCount: 0, action: 'Add a brand' },
  { brandCount: 1, action: 'Add another' },
  { brandCount: 2, action: 'Choose a manager' },
])('with $brandCount brands and no manager, an admin is offered $action', async (step) => {
  catalogState.brands = Array.from({ length: step.brandCount }, () => buildBrand());

  await renderApp({ user: admin, url: '/studio' });

  expect(await screen.findByText(step.action)).toBeOnTheScreen();
});

describe('access', () => {
  test.each([
    { role: 'admin', url: '/studio/collabs/new' },
    { role: 'editor', url: '/studio/events' },
    { role: 'editor', url: '/studio/profile' },
    { role: 'admin', url: '/studio/articles' },
    { role: 'admin', url: '/studio/picks' },
    { role: 'moderator', url: '/studio/brands' },
    { role: 'moderator', url: '/studio/categories/new' },
    { role: 'brand_manager', url: '/studio/roles' },
  ] as const)('$role cannot open $url', async ({ role, url }) => {
    await renderApp({ user: buildAccount({ roles: [role] }), url });

    expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
  });

  test('a manager’s first screen has no admin tools', async () => {
    await renderApp({ user: addManagedBrand().user, url: '/studio' });

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
    expect(screen.queryByText('Roles')).toBeNull();
  });

  test('a manager cannot edit another brand’s collab', async () => {
    const collab = buildCollab();
    catalogState.collabs.push(collab);

    await renderApp({ user: addManagedBrand().user, url: `/studio/collabs/${collab.id}/edit` });

    expect(await screen.findByText('Another brand manages this.')).toBeOnTheScreen();
  });
});

describe('collabs', () => {
  test('a collab without a second partner is not saved', async () => {
    await renderApp({ user: addManagedBrand().user, url: '/studio/collabs/new' });

    await pressButton('Save and preview');

    expect(screen.getByText('Add the brand or creator you made this with.')).toBeOnTheScreen();
    expect(api.getRequests('createCollab')).toEqual([]);
  });

  test('the manager’s own brand cannot be removed from the partners', async () => {
    await openOwnDraft();

    await pressButton('Edit');

    expect(screen.getAllByRole('button', { name: /^Remove (?!photo)/ })).toMatchObject([
      { props: { accessibilityLabel: 'Remove Jogak Studio' } },
    ]);
  });

  test('a collab takes no fifth partner', async () => {
    const { brand, user } = addManagedBrand();
    const partners = [brand, buildBrand(), buildBrand(), buildBrand()];
    catalogState.collabs.push(buildCollab({ id: 'runner', partners }));

    await renderApp({ user, url: '/studio/collabs/runner/edit' });

    await screen.findByText('Your brand');
    expect(screen.queryByText('Add a partner')).toBeNull();
  });

  test('a shop link typed without a scheme is saved with https', async () => {
    const { collab } = await openOwnDraft();
    api.on('updateCollab', () => collab);
    await pressButton('Edit');

    fireEvent.changeText(await screen.findByLabelText('Shop link'), ' hanul.example/runner ');
    await pressButton('Save');

    expect(api.getRequests('updateCollab')).toMatchObject([
      { body: { shopUrl: 'https://hanul.example/runner' } },
    ]);
  });

  test('the preview opens the members’ page', async () => {
    const { app, collab } = await openOwnDraft();

    await pressButton('Open full page');

    expect(app.getPathname()).toBe(`/collabs/${collab.id}`);
  });

  test('the members’ page leads a partner’s manager to Studio', async () => {
    const { brand, user } = addManagedBrand();
    catalogState.collabs.push(buildCollab({ id: 'runner', partners: [brand] }));
    const app = await renderApp({ user, url: '/collabs/runner' });

    await pressButton('Manage in Studio');

    expect(app.getPathname()).toBe('/studio/collabs/runner');
  });

  test('declining the confirmation publishes nothing', async () => {
    await openOwnDraft();

    await pressButton('Publish now');
    await pressButton('Not now');

    expect(api.getRequests('publishCollab')).toEqual([]);
  });

  test('a scheduled collab shows its publication time in Korea time', async () => {
    const { collab } = await openOwnDraft();
    api.on('publishCollab', ({ body }) =>
      Object.assign(collab, { status: 'scheduled', publishedAt: body.publishAt }),
    );
    await pressButton('Schedule');
    await pressButton('Publish on');

    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2099-01-20T01:00:00Z');
    await pressButton('Save schedule');

    expect(await screen.findByText('Goes live on Jan 20, 2099, 10:00 KST.')).toBeOnTheScreen();
  });

  test('the notified count grows while the fan-out runs', async () => {
    api.on('getCollab', ({ path }) => ({
      ...findById(catalogState.collabs, path.id),
      publishedAt: new Date().toISOString(),
    }));
    const { collab } = await openOwnCollab({ notifiedCount: 5000 });
    await screen.findByText('5,000');

    collab.notifiedCount = 84_102;
    await advanceTime(2000);

    expect(await screen.findByText('84,102')).toBeOnTheScreen();
  });

  test('publishing is disabled offline', async () => {
    const { app } = await openOwnDraft();
    await screen.findByRole('button', { name: 'Publish now' });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Publish now' })).toBeDisabled();
  });

  test('an unpublished collab can be published again', async () => {
    const { collab } = await openOwnCollab({});
    api.on('unpublishCollab', () => ({
      ...collab,
      status: 'unpublished' as const,
      publishedAt: null,
    }));

    await pressButton('More');
    await pressButton('Unpublish');
    await pressButton('Unpublish');

    expect(await screen.findByRole('button', { name: 'Publish again' })).toBeEnabled();
  });

  test('a draft is deleted after a confirmation', async () => {
    const { collab } = await openOwnDraft();
    api.on('deleteCollab', () => undefined);

    await pressButton('More');
    await pressButton('Delete draft');
    await pressButton('Delete draft');

    expect(api.getRequests('deleteCollab')).toMatchObject([{ path: { id: collab.id } }]);
  });

  test('a partner’s manager detaches their brand', async () => {
    const { collab } = await openOwnCollab({ ownerBrandId: buildId() });
    api.on('detachCollabPartner', () => undefined);

    await pressButton('More');
    await pressButton('Remove my brand');
    await pressButton('Remove my brand');

    expect(api.getRequests('detachCollabPartner')).toMatchObject([{ path: { id: collab.id } }]);
  });
});

test('a manager’s profile edit keeps the logo', async () => {
  const { brand, user } = addManagedBrand();
  api.on('updateBrand', () => brand);
  await renderApp({ user, url: '/studio/profile' });

  fireEvent.changeText(await screen.findByLabelText('About'), 'Running shoes from Seoul.');
  await pressButton('Save');

  expect(api.getRequests('updateBrand')).toMatchObject([
    {
      path: { id: brand.id },
      body: { bio: 'Running shoes from Seoul.', logoUrl: brand.logo?.url },
    },
  ]);
});

test('a cached brand is not editable when its refetch fails', async () => {
  await renderApp({ user: addManagedBrand().user, url: '/studio' });
  await screen.findByText('No events yet');
  api.failOnce('getBrand', new HttpError(500, 'internal_error', 'Failed.'));

  await pressButton('Edit profile');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('categories', () => {
  test('a category is created with both names', async () => {
    api.on('createCategory', () => sneakersCategory);
    await renderApp({ user: admin, url: '/studio/categories/new' });
    await typeText('English name', 'Knitwear');
    await typeText('Korean name', '니트');

    await pressButton('Save');

    expect(api.getRequests('createCategory')).toMatchObject([
      { body: { name: 'Knitwear', nameKo: '니트' } },
    ]);
  });

  test('typed sizes lose blanks and repeats, and keep their order', async () => {
    api.on('updateCategory', () => sneakersCategory);
    await renderApp({ user: admin, url: `/studio/categories/${sneakersCategory.id}` });

    fireEvent.changeText(await screen.findByLabelText('Sizes'), ' S,M ,, One size\nS，XL,');
    await pressButton('Save');

    expect(api.getRequests('updateCategory')).toMatchObject([
      { body: { sizes: ['S', 'M', 'One size', 'XL'] } },
    ]);
  });

  test('sizes typed without commas are refused', async () => {
    await renderApp({ user: admin, url: `/studio/categories/${sneakersCategory.id}` });

    fireEvent.changeText(await screen.findByLabelText('Sizes'), '240 245 250 255 260 265');
    await pressButton('Save');

    expect(
      screen.getByText('Keep each one to 20 characters, with commas between them.'),
    ).toBeOnTheScreen();
  });

  test('a moved category is saved in the new order', async () => {
    const bags = { ...sneakersCategory, id: buildId(), name: 'Bags' };
    catalogState.categories.push(bags);
    api.on('reorderCategories', () => buildPage([bags, sneakersCategory]));
    await renderApp({ user: admin, url: '/studio/categories' });

    await pressButton('Change order');
    await pressButton('Move Bags up');
    await pressButton('Save order');

    expect(api.getRequests('reorderCategories')).toMatchObject([
      { body: { categoryIds: [bags.id, sneakersCategory.id] } },
    ]);
  });

  test('a refused deletion shows the server’s reason', async () => {
    api.on('deleteCategory', () =>
      Promise.reject(new HttpError(409, 'category_in_use', 'This category is in use.')),
    );
    await renderApp({ user: admin, url: `/studio/categories/${sneakersCategory.id}` });

    await pressButton('Delete category');
    await pressButton('Delete');

    expect(await screen.findByText('This category is in use.')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  const staffMember = { ...admin, nickname: 'operator' };

  async function openRolesSheet() {
    api.on('listStaff', () => buildPage([staffMember]));
    await renderApp({ user: admin, url: '/studio/roles' });
    await pressButton(/operator/);
  }

  test('the manager role needs a brand', async () => {
    await openRolesSheet();

    fireEvent.press(screen.getByRole('switch', { name: /Brand manager/ }));
    await pressButton('Save roles');

    expect(screen.getByText('Choose the brand that this manager acts for.')).toBeOnTheScreen();
    expect(api.getRequests('setUserRoles')).toEqual([]);
  });

  test('an admin who removes their own role loses access at once', async () => {
    api.on('setUserRoles', ({ body: { roles } }) => {
      sessionState.account.roles = roles;
      return { ...staffMember, roles };
    });
    await openRolesSheet();

    fireEvent.press(screen.getByRole('switch', { name: /Admin/ }));
    await pressButton('Save roles');

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  });
});
