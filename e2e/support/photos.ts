import type { Page } from '@playwright/test';

import { getArtworkPath } from '../../dev/stack/users';

/** Picks a file of dev/seed/artwork from the open photo menu. */
export async function chooseFromLibrary(page: Page, artworkName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(getArtworkPath(artworkName));
}
