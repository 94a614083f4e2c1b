import { getEvent, listClaims, runDraw } from '@/api/generated/sdk.gen';

import { createPublishedEvent, makeDrawDue } from '../dev/stack/events';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 3: an event open until tomorrow in Korea shows D-1', async ({
  factory,
  openApp,
}) => {
  const { manager } = await factory.createBrand('Hanul Athletic');
  await createPublishedEvent(manager);

  const page = await openApp(await factory.createMember(), '/events', {
    timezoneId: 'Pacific/Honolulu',
  });

  const card = page.getByRole('link', { name: 'Patchwork Runner raffle' });
  await expect(card.getByText('D-1', { exact: true })).toBeVisible();
});

test('acceptance check 4: a double tap on Enter creates one entry', async ({
  factory,
  openApp,
}) => {
  const { manager } = await factory.createBrand('Hanul Athletic');
  const { id } = await createPublishedEvent(manager);
  const page = await openApp(await factory.createMember(), `/events/${id}`);

  await getButton(page, 'Enter').dblclick();

  await expect(page.getByRole('button', { name: 'Entered', includeHidden: true })).toBeVisible();
  const { data: event } = await getEvent({ client: manager.client, path: { id } });
  expect(event.entryCount).toBe(1);
});

test('a member enters, wins, checks the draw and claims the prize', async ({
  factory,
  openApp,
  stack,
}) => {
  const { manager } = await factory.createBrand('Hanul Athletic');
  const { id } = await createPublishedEvent(manager, { sizes: ['260', '265'] });
  const managerRequest = { client: manager.client, path: { id } };
  const page = await openApp(await factory.createMember(), '/events');

  await test.step('enter', async () => {
    await page.getByRole('link', { name: 'Patchwork Runner raffle' }).click();
    await page.getByRole('radio', { name: '265' }).click();
    await clickButton(page, 'Enter with size 265');
    await clickButton(page, 'Turn on notifications');
    await expect(getButton(page, 'Entered')).toBeVisible();
  });

  await test.step('receive the result without a reload', async () => {
    await makeDrawDue(stack, id);
    await runDraw(managerRequest);
    await expect(page.getByRole('heading', { name: 'You won' })).toBeVisible();
  });

  await test.step('check the draw', async () => {
    await clickButton(page, /^Check this draw/);
    await expect(page.getByRole('heading', { name: 'Draw checked on this phone' })).toBeVisible();
    await page.goBack();
    await expect(getButton(page, /You ranked #1 of 1\./)).toBeVisible();
  });

  await test.step('claim', async () => {
    await clickButton(page, 'Claim my prize');
    await page.getByRole('textbox', { name: 'Recipient' }).fill('김하늘');
    await page.getByRole('textbox', { name: 'Phone number' }).fill('+82 10 1234 5678');
    await page.getByRole('textbox', { name: 'Address' }).fill('서울 마포구 와우산로 1');
    await page.getByRole('checkbox', { name: /^I agree/ }).click();
    await clickButton(page, 'Confirm delivery details');
    await expect(getButton(page, 'Change address')).toBeVisible();
  });

  const { data: claims } = await listClaims(managerRequest);
  expect(claims.items).toMatchObject([
    {
      status: 'claimed',
      size: '265',
      delivery: { recipientName: '김하늘', phone: '010-1234-5678' },
    },
  ]);
});
