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
  viewports: ViewportSize[];
  themes: Theme[];
  /** The system text size, where 1 is the default. */
  textScale: number;
  pixelRatio: number;
  checksAccessibility: boolean;
}

/** Loads `screen` once and saves it at each width in each theme. Returns the problems that it found. */
export async function captureScreen(
  settings: CaptureSettings,
  feature: string,
  screen: Screen,
): Promise<Set<string>> {
  const { stack, getId, language } = settings;
  const page = await createScreenPage(settings, screen);
  const problems = screen.allowsPageErrors ? new Set<string>() : collectPageErrors(page);
  const waitForIdle = await controlRequests(page, stack.apiUrl, screen);
  const context = { page, strings: { en, ko }[language], getId, stack };
  try {
    await page.goto(typeof screen.path === 'string' ? screen.path : screen.path(getId));
    await applyTextScale(page, settings.textScale);
    await page.locator('#root [role]').first().waitFor({ state: 'attached' });
    await waitForIdle();
    if (screen.steps) {
      await screen.steps(context);
      await waitForIdle();
    }
  } catch (error) {
    problems.add(String(error));
  }
  for (const [index, viewport] of settings.viewports.entries()) {
    try {
      await page.setViewportSize(viewport);
      await waitForRender(page);
      await screen
        .getScrollTarget?.(context)
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
      if (index > 0 || screen.getScrollTarget) await waitForIdle();
    } catch (error) {
      problems.add(String(error));
    }
    // Alternating the order saves one theme change for each width.
    const themes = index % 2 === 0 ? settings.themes : settings.themes.toReversed();
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await waitForRender(page);
      const fileName = `${screen.name}.${theme}.${language}.${viewport.width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, feature, fileName) });
      if (settings.checksAccessibility && index === 0) {
        for (const violation of await findSeriousViolations(page)) problems.add(violation);
      }
    }
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().close();
  return problems;
}

async function createScreenPage(
  settings: CaptureSettings,
  { account = 'member' }: Screen,
): Promise<Page> {
  const { browser, stack, webUrl, language, viewports, themes } = settings;
  const page = await createPhonePage(browser, {
    baseURL: webUrl,
    devSettings: { apiUrl: stack.apiUrl },
    session: account === null ? undefined : (await signIn(stack, getAccountEmail(account))).session,
    locale: language,
    colorScheme: themes[0],
    viewport: viewports[0],
    deviceScaleFactor: settings.pixelRatio,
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

async function applyTextScale(page: Page, textScale: number): Promise<void> {
  if (textScale === 1) return;
  await page.addStyleTag({ content: `html { text-size-adjust: ${textScale * 100}% !important; }` });
}

async function waitForRender(page: Page): Promise<void> {
  await page.evaluate('new Promise((resolve) => requestAnimationFrame(resolve))');
  await waitForMainThread(page);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The app has no frames, and legacy mode does not open a second page for each scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, help, nodes }) => {
      const markup = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
      return `axe ${id} (${nodes.length}): ${help}: ${markup}`;
    });
}
