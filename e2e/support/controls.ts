import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function clickDialogButton(page: Page, name: string | RegExp) {
  return clickButton(page.getByRole('dialog'), name);
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
