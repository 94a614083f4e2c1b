import { buildPage } from '@test/api/buildPage';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildManagedItem, buildManagedSection } from '@test/builders/editorial';
import { pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import * as v from 'valibot';

import { discountSchema } from '@/features/studio/picks/editor/sectionForm';

const user = buildAccount({ roles: ['editor'] });

function throwVersionConflict(): never {
  throw new HttpError(409, 'version_conflict', 'Another editor saved a newer version.');
}

describe('arranging Picks', () => {
  test('a refused order is rolled back', async () => {
    const sections = ['Tops', 'Bags'].map((title) => buildManagedSection({ title }));
    api.on('listManagedPicksSections', () => buildPage(sections));
    api.on('reorderPicksSections', () => {
      throw new HttpError(409, 'section_order_outdated', 'Check the order.');
    });
    await renderApp({ user, url: '/studio/picks' });

    await pressButton('Move Bags up');

    expect(screen.getByText('Check the order.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move Tops up' })).toBeDisabled();
  });

  test('a section is saved with its items as they were moved and removed', async () => {
    const items = ['Cap', 'Tee', 'Tote', 'Knit'].map((name) =>
      buildManagedItem({ collabId: name, targetTitle: name }),
    );
    const section = buildManagedSection({ items });
    api.on('getManagedPicksSection', () => section);
    api.on('updatePicksSection', () => section);
    await renderApp({ user, url: `/studio/picks/${section.id}` });

    await pressButton('Remove Knit');
    await pressButton('Remove Cap');
    await pressButton('Move Tote up');
    await pressButton('Save');

    expect(api.getRequests('updatePicksSection')).toMatchObject([
      { body: { items: [{ collabId: 'Tote' }, { collabId: 'Tee' }] } },
    ]);
  });

  test('a failed deletion keeps the changes to the section', async () => {
    const section = buildManagedSection();
    api.on('getManagedPicksSection', () => section);
    api.failOnce('deletePicksSection', new HttpError(500, 'internal_error', 'Failed.'));
    await renderApp({ user, url: `/studio/picks/${section.id}` });
    await typeText('Section title', 'Runners');

    await pressButton('Delete section');
    await pressButton('Delete section');

    await screen.findByText('Failed.');
    expect(screen.getByLabelText('Section title')).toHaveDisplayValue('Runners');
  });

  test('deleting a changed section closes it without the discard warning', async () => {
    const section = buildManagedSection();
    api.on('getManagedPicksSection', () => section);
    api.on('deletePicksSection', () => undefined);
    const app = await renderApp({ user, url: `/studio/picks/${section.id}` });
    await typeText('Section title', 'Runners');

    await pressButton('Delete section');
    await pressButton('Delete section');

    expect(app.getPathname()).toBe('/');
  });

  test('a conflicting section is saved with the changes of both editors', async () => {
    const section = buildManagedSection();
    api.on('getManagedPicksSection', () => section);
    api.on('updatePicksSection', ({ body }) =>
      body.version === 2 ? section : throwVersionConflict(),
    );
    await renderApp({ user, url: `/studio/picks/${section.id}` });
    Object.assign(section, { version: 2, titleKo: '러닝화' });

    fireEvent.changeText(screen.getByLabelText('Section title'), 'Runners');
    await pressButton('Save');
    await pressButton('Combine both');
    await pressButton('Save');

    expect(api.getRequests('updatePicksSection').at(-1)).toMatchObject({
      body: { version: 2, title: 'Runners', titleKo: '러닝화' },
    });
  });

  test.each([
    ['0', false],
    ['1', true],
    ['99%', true],
    ['100', false],
  ])('the discount %s is valid: %s', (text, expected) => {
    expect(v.is(discountSchema, text)).toBe(expected);
  });

  test('a banner is saved with its period', async () => {
    const period = { startsAt: '2099-01-01T00:00:00Z', endsAt: '2099-01-08T00:00:00Z' };
    const section = buildManagedSection({ kind: 'banner', items: [buildManagedItem(period)] });
    api.on('getManagedPicksSection', () => section);
    api.on('updatePicksSection', () => section);
    await renderApp({ user, url: `/studio/picks/${section.id}` });

    await pressButton('Save');

    expect(api.getRequests('updatePicksSection')).toMatchObject([{ body: { items: [period] } }]);
  });
});
