import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import type { Language } from '@/lib/language';

import { getSeedId } from '../seed/context';
import { getLaunchOptions, startWebPreview } from '../stack/browser';
import { runCommand, SetupError, withCleanup } from '../stack/command';
import { loadModules, parsePositiveNumber, selectValues } from '../stack/commandLine';
import { prepareSeedTemplate, startSeededStack } from '../stack/seedTemplate';
import { buildServer } from '../stack/serverBuild';
import { exportWebApp } from '../stack/webApp';
import { captureScreen, type CaptureSettings, outputDirectory, type Theme } from './capture';
import type { Screen } from './screen';

interface CatalogEntry {
  feature: string;
  screen: Screen;
}

function loadCatalog(features: string[], screenNames?: string[]): CatalogEntry[] {
  const modules = loadModules<{ screens: Screen[] }>(path.join(__dirname, 'catalog'), features);
  const entries = [...modules].flatMap(([feature, { screens }]) =>
    screens.map((screen) => ({ feature, screen })),
  );
  const selectedNames = selectValues(
    entries.map(({ screen }) => screen.name),
    screenNames,
  );
  return entries.filter(({ screen }) => selectedNames.includes(screen.name));
}

/** Captures every entry in one language, and returns the number of problems. */
async function captureCatalog(settings: CaptureSettings, catalog: CatalogEntry[]): Promise<number> {
  let problemCount = 0;
  for (const { feature, screen } of catalog) {
    const problems = await captureScreen(settings, feature, screen);
    console.log(`${feature}/${screen.name} (${settings.language})`);
    for (const problem of problems) console.log(`  ${problem}`);
    problemCount += problems.size;
  }
  return problemCount;
}

runCommand(async (cleanup) => {
  const { values: options, positionals: features } = parseArgs({
    allowPositionals: true,
    options: {
      screen: { type: 'string', multiple: true },
      theme: { type: 'string', multiple: true },
      language: { type: 'string', multiple: true },
      width: { type: 'string', multiple: true, default: ['390', '320'] },
      height: { type: 'string' },
      'text-scale': { type: 'string', default: '1' },
      'pixel-ratio': { type: 'string', default: '1' },
      axe: { type: 'boolean', default: false },
    },
  });
  const catalog = loadCatalog(features, options.screen);
  const themes = selectValues<Theme>(['light', 'dark'], options.theme);
  const languages = selectValues<Language>(['en', 'ko'], options.language);
  const viewports = options.width.map(parsePositiveNumber).map((width) => ({
    width,
    height: options.height ? parsePositiveNumber(options.height) : Math.round((width * 844) / 390),
  }));

  await buildServer();
  await exportWebApp(cleanup);
  const template = await prepareSeedTemplate();
  const webPreview = await startWebPreview(cleanup);
  const browser = await chromium.launch({ ...getLaunchOptions(), handleSIGINT: false });
  cleanup.defer(() => browser.close());

  const settings = {
    browser,
    webUrl: webPreview.url,
    getId: (type: string, key: string) => getSeedId(template.ids, type, key),
    viewports,
    themes,
    textScale: parsePositiveNumber(options['text-scale']),
    pixelRatio: parsePositiveNumber(options['pixel-ratio']),
    checksAccessibility: options.axe,
  };
  let problemCount = 0;
  for (const language of languages) {
    problemCount += await withCleanup(async (stackCleanup) => {
      const stack = await startSeededStack(stackCleanup, template, webPreview.serverEnvironment);
      return captureCatalog({ ...settings, language, stack }, catalog);
    });
  }
  console.log(`The screenshots are in ${outputDirectory}.`);
  if (problemCount > 0) throw new SetupError(`Problems found: ${problemCount}. See above.`);
});
