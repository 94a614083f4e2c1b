import type { Locator, Page } from '@playwright/test';

import type { Translations } from '@/i18n/types';

import type { Stack } from '../stack/stack';

/** Returns the ID of a seeded record, as in `getId('collab', 'ink-tee')`. */
export type GetId = (type: string, key: string) => string;

export interface StepContext {
  page: Page;
  /** The app's strings in the language of the capture, for locating controls. */
  strings: Translations;
  getId: GetId;
  stack: Stack;
}

export type Steps = (context: StepContext) => Promise<unknown>;

/** One screen in one state. Each file of the catalog exports `screens: Screen[]`. */
export interface Screen {
  /** Unique within the file, in kebab case. */
  name: string;
  /** A seeded account's key; `member` by default. Null is signed out; an unknown key is unregistered. */
  account?: string | null;
  path: string | ((getId: GetId) => string);
  /** API requests whose path matches never complete, which shows the loading state. */
  stalledRequests?: RegExp;
  /** API requests whose path matches get a 500, which shows the error state. */
  failedRequests?: RegExp;
  /** API requests whose path matches get no items and counts of 0, which shows the empty state. */
  emptyRequests?: RegExp;
  /** The page may throw and log errors, as it does before the recovery screen. */
  allowsPageErrors?: boolean;
  /** Runs after the page has loaded. Later screens of the same run see what it writes. */
  steps?: Steps;
  /** Returns the element that is scrolled to the middle of the screen at every width. */
  getScrollTarget?: (context: StepContext) => Locator;
}
