import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  claimPrize,
  createEntry,
  getEvent,
  listCollabs,
  listEvents,
  listNotifications,
} from '@/api/generated/sdk.gen';

import { createPublishedEvent, makeDrawDue } from '../dev/stack/events';
import { waitForJobs } from '../dev/stack/jobs';
import { clickButton, clickDialogButton, fillField } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';

async function addBrand(page: Page, name: string, kind: string) {
  await clickButton(page, 'New');
  await clickButton(page, /^New brand/);
  await fillField(page, 'Name', name);
  await page.getByRole('radio', { name: kind }).click();
  await clickButton(page, 'Save');
}

async function grantManagerRole(page: Page, nickname: string, brandName: string) {
  await clickButton(page, /^Roles/);
  await clickButton(page, 'Add staff');
  await page.getByRole('searchbox').fill(nickname);
  await clickDialogButton(page, new RegExp(nickname));
  await page.getByRole('switch', { name: 'Brand manager' }).click();
  await clickButton(page, 'Brand to manage');
  await clickButton(page, new RegExp(`^${brandName}`));
  await clickButton(page, 'Save roles');
  await page.getByRole('button', { name: `Manages ${brandName}` }).waitFor();
  await clickButton(page, 'Back');
}

test('an operator gets from an empty database to a published collab', async ({
  factory,
  openApp,
}) => {
  const operator = await factory.createStaff('admin');
  const page = await openApp(operator);
  await page.getByRole('tab', { name: 'Studio' }).click();
  await addBrand(page, 'Hanul Athletic', 'Brand');
  await addBrand(page, 'Jogak Studio', 'Creator');
  await grantManagerRole(page, 'member1', 'Hanul Athletic');

  await clickButton(page, 'Create a collab');
  await clickButton(page, 'Add photos');
  await chooseFromLibrary(page, 'collabs/patchwork-runner-1.webp');
  await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
  await fillField(page, 'Product name', 'Patchwork Runner');
  await clickButton(page, 'Add a partner');
  await clickButton(page, /^Jogak Studio/);
  await page.getByRole('radio', { name: 'Sneakers' }).click();
  await clickButton(page, 'Release date');
  await fillField(page, 'Release date', '2099-01-15T11:00');
  await fillField(page, 'Retail price', '219000원');
  await clickButton(page, 'Save and preview');
  await clickButton(page, 'Publish now');
  await clickDialogButton(page, 'Publish now');

  await expect(page.getByText('Followers notified')).toBeVisible();
  const { data: feed } = await listCollabs({ client: (await factory.createMember()).client });
  expect(feed.items).toMatchObject([
    {
      title: 'Patchwork Runner',
      partners: [{ name: 'Hanul Athletic' }, { name: 'Jogak Studio' }],
      releaseAt: '2099-01-15T02:00:00Z',
      priceKrw: 219_000,
    },
  ]);
});

test('a manager takes a raffle from creation to a fulfilled prize', async ({
  factory,
  openApp,
  stack,
}) => {
  const brand = await factory.createBrand('Hanul Athletic');
  await factory.createPublishedCollab(brand);
  const { client } = await factory.createMember('hyun_fit');
  const page = await openApp(brand.manager, '/studio');

  await test.step('create and publish', async () => {
    await clickButton(page, 'New');
    await clickButton(page, /^New event/);
    await fillField(page, 'Event name', 'Patchwork Runner raffle');
    await clickButton(page, 'Collab');
    await clickDialogButton(page, /^Patchwork Runner/);
    await clickButton(page, /^Entry opens/);
    await fillField(page, 'Entry opens', '2026-01-01T10:00');
    await fillField(page, 'Number of winners', '1');
    await clickButton(page, 'Sneakers');
    await fillField(page, 'Rules', 'One entry per person.');
    await clickButton(page, 'Save and preview');
    await clickButton(page, 'Publish event');
    await clickButton(page, 'Publish');
    await expect(page.getByText(/^Entry closes on .+ 23:59 KST/)).toBeVisible();
  });

  const { data: events } = await listEvents({ client, query: { state: 'open' } });
  const path = { id: events.items[0]!.id };
  await createEntry({ client, path, body: { size: '265' } });
  await makeDrawDue(stack, path.id);

  await test.step('draw', async () => {
    await page.reload();
    await clickButton(page, 'Run the draw');
    await clickButton(page, 'Draw and announce');
    await expect(page.getByText('Size 265 · Rank 1')).toBeVisible();
  });

  const address = '서울 종로구 자하문로 21';
  await claimPrize({
    client,
    path,
    body: { recipientName: '김하은', phone: '010-0000-0100', address, consentAccepted: true },
  });

  await test.step('export and send', async () => {
    await page.goto('/studio');
    await clickButton(page, /1 to send/);
    await expect(page.getByText(address)).toBeVisible();
    const download = page.waitForEvent('download');
    await clickButton(page, 'Export CSV');
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(
      /^\uFEFF"Rank".+"김하은"/s,
    );
    await clickButton(page, 'Mark as sent');
    await fillField(page, 'Tracking number', '6543-2109-8765');
    await clickButton(page, 'Confirm and notify');
    await expect(page.getByText('1 of 1 sent')).toBeVisible();
  });

  const { data: event } = await getEvent({ client, path });
  expect(event.entry?.claim).toMatchObject({
    status: 'fulfilled',
    trackingNumber: '6543-2109-8765',
  });
});

test('acceptance check 5: a draw of 2 among 5 entries notifies all 5', async ({
  factory,
  openApp,
  stack,
}) => {
  const brand = await factory.createBrand('Hanul Athletic');
  const { id } = await createPublishedEvent(brand.manager, { winnerCount: 2 });
  const entrants = await Promise.all(Array.from({ length: 5 }, () => factory.createMember()));
  await Promise.all(entrants.map(({ client }) => createEntry({ client, path: { id }, body: {} })));
  await makeDrawDue(stack, id);
  const page = await openApp(brand.manager, '/studio');

  await expect(page.getByText('5 entries · 2 winners')).toBeVisible();
  await clickButton(page, 'Run the draw');
  await clickButton(page, 'Draw and announce');

  await expect(page.getByText(/^Rank\s\d$/)).toHaveCount(2);
  await waitForJobs(stack);
  const results = [];
  for (const { client } of entrants) {
    const { data: event } = await getEvent({ client, path: { id } });
    const { data: notifications } = await listNotifications({ client });
    expect(notifications.items).toMatchObject([{ kind: 'event_result', targetId: id }]);
    results.push(event.entry?.result);
  }
  expect(results.sort()).toEqual(['lost', 'lost', 'lost', 'won', 'won']);
});
