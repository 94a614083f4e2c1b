import type { Page } from '@playwright/test';

import type { Translations } from '@/i18n/types';

import { getArtworkPath } from '../stack/users';
import type { Screen, Steps } from './screen';

type GetString = (strings: Translations) => string;

/** A valid ID that no record has. */
export const unknownId = '00000000-0000-7000-8000-000000000000';

/** Returns the path of a seeded record, as in `buildPath('/events', 'event', 'ink-high', '/claim')`. */
export function buildPath(prefix: string, type: string, key: string, suffix = ''): Screen['path'] {
  return (getId) => `${prefix}/${getId(type, key)}${suffix}`;
}

export function runInOrder(...stepsList: Steps[]): Steps {
  return async (context) => {
    for (const steps of stepsList) await steps(context);
  };
}

/** Presses buttons in order. Of several with one name it takes the last, which is a sheet's. */
export function pressButtons(getNames: (strings: Translations) => (string | RegExp)[]): Steps {
  return async ({ page, strings }) => {
    for (const name of getNames(strings)) {
      await page.getByRole('button', { name, exact: true }).last().click();
    }
  };
}

/** Returns a pattern for the names that start with `text`, in which a variable matches anything. */
export function matchPrefix(text: string): RegExp {
  const literalParts = text.split(/{{.*?}}/).map((part) => part.replace(/[.?()]/g, '\\$&'));
  return new RegExp(`^${literalParts.join('.*')}`);
}

export const openMoreMenu = pressButtons(({ common }) => [common.actions.more]);

export function selectTab(getName: GetString): Steps {
  return ({ page, strings }) => page.getByRole('tab', { name: getName(strings) }).click();
}

export function fillField(getLabel: GetString, text: string): Steps {
  return ({ page, strings }) =>
    page
      .getByRole('textbox', { name: matchPrefix(getLabel(strings)) })
      .last()
      .fill(text);
}

/** Picks files of dev/seed/artwork in the open photo source menu. */
export function chooseFromLibrary(...artworkNames: string[]): Steps {
  return async ({ page, strings }) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: strings.photos.chooseFromLibrary }).click();
    await (await fileChooser).setFiles(artworkNames.map(getArtworkPath));
  };
}

export function goOffline({ page }: { page: Page }): Promise<void> {
  return page.context().setOffline(true);
}

export function locateText(getText: GetString): Screen['getScrollTarget'] {
  return ({ page, strings }) => page.getByText(getText(strings)).last();
}
