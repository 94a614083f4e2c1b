import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Browser, Page, ViewportSize } from '@playwright/test';

import { en } from '@/i18n/en/namespaces';
import { ko } from '@/i18n/ko/namespaces';
import type { Language } from '@/lib/language';

import { createPhonePage } from '../stack/browser';
import { localDirectory } from '../stack/paths';
import type { Stack } from '../stack/stack';
import { signIn } from '../stack/users';
import { getAccountEmail } from '../testLogins/testAccounts';
import { controlRequests, waitForMainThread } from './requests';
import type { GetId, Screen } from './screen';

export const outputDirectory = path.join(localDirectory, 'screenshots');

export type Theme = 'light' | 'dark';

export interface CaptureSettings {
  browser: Browser;
  stack: Stack;
  webUrl: string;
  getId: GetId;
  language: Language;
  viewport: ViewportSize;
  themes: Theme[];
  checksAccessibility: boolean;
}

/** Loads `screen` once and saves it in each theme. Returns the problems that it found. */
export async function captureScreen(
  settings: CaptureSettings,
  feature: string,
  screen: Screen,
): Promise<Set<string>> {
  const { stack, getId, language, viewport } = settings;
  const page = await createScreenPage(settings, screen);
  const problems = collectPageErrors(page);
  const waitForIdle = await controlRequests(page, stack.apiUrl, screen);
  try {
    await page.goto(typeof screen.path === 'string' ? screen.path : screen.path(getId));
    await page.locator('#root [role]').first().waitFor({ state: 'attached' });
    await waitForIdle();
    if (screen.steps) {
      await screen.steps({ page, strings: { en, ko }[language], getId, stack });
      await waitForIdle();
    }
  } catch (error) {
    problems.add(String(error));
  }
  for (const theme of settings.themes) {
    await applyTheme(page, theme);
    const fileName = `${screen.name}.${theme}.${language}.${viewport.width}.png`;
    await page.screenshot({
      path: path.join(outputDirectory, feature, fileName),
      animations: 'disabled',
    });
    if (settings.checksAccessibility) {
      for (const violation of await findSeriousViolations(page)) problems.add(violation);
    }
  }
  await page.context().close();
  return problems;
}

async function createScreenPage(
  settings: CaptureSettings,
  { account = 'member' }: Screen,
): Promise<Page> {
  const { browser, stack, webUrl, language, viewport, themes } = settings;
  const page = await createPhonePage(browser, {
    baseURL: webUrl,
    devSettings: { apiUrl: stack.apiUrl },
    session: account === null ? undefined : (await signIn(stack, getAccountEmail(account))).session,
    locale: language,
    colorScheme: themes[0],
    viewport,
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(20_000);
  return page;
}

function collectPageErrors(page: Page): Set<string> {
  const errors = new Set<string>();
  page.on('pageerror', (error) => errors.add(`Uncaught ${error}`));
  page.on('console', (message) => {
    // Chromium logs every failed request, including those of error and offline states.
    const isNetworkError = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isNetworkError)
      errors.add(`console.error: ${message.text()}`);
  });
  return errors;
}

async function applyTheme(page: Page, colorScheme: Theme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate('new Promise((resolve) => requestAnimationFrame(resolve))');
  await waitForMainThread(page);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, help, nodes }) => {
      const markup = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
      return `axe ${id} (${nodes.length}): ${help}: ${markup}`;
    });
}
