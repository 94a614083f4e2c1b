import type { Page } from '@playwright/test';

import { getArtworkPath } from '../../dev/stack/users';

/** Picks files of dev/seed/artwork from the open photo menu. */
export async function chooseFromLibrary(page: Page, ...artworkNames: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(artworkNames.map((name) => getArtworkPath(name)));
}
