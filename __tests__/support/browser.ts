/// <reference types="jest" />
import AxeBuilder from '@axe-core/playwright';
import type { Browser, BrowserContext, Locator, Page } from 'playwright-core';

import { launchChromium } from './chromium';
import { FROZEN, isFrozen } from './frozen-page';
import { PASSWORD, startTestServer, type TestServer, type TestUser } from './server';

export { eventually } from './server';

export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const PATIENCE_MS = 30_000;

/** The browser itself logs every request that fails, as many do offline. */
const FAILED_REQUEST = /^Failed to load resource/;

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}

/** Screens under the open one stay in the page, hidden. */
export function shown(locator: Locator) {
  return locator.filter({ visible: true });
}

export function button(within: Page | Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true });
}

/** Waits for the sync badge to contain `text`. */
export async function badgeSays(page: Page, text: string) {
  await shown(page.getByTestId('sync-badge')).filter({ hasText: text }).waitFor();
}

export async function openStatus(page: Page) {
  await shown(page.getByTestId('sync-badge')).tap();
  await page.waitForURL('/sync-status');
}

export function goOffline(page: Page) {
  return page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

/** Waits until the app can be reloaded with no network. */
export async function appIsCached(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

export async function seriousAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export interface DeviceOptions extends TestUser {
  viewport?: typeof PHONE;
  /** The route to open once the first download has ended. */
  path?: string;
}

type Windows = Pick<Browser, 'newContext'>;

/** A browser profile of its own, with touch, on the sign-in screen. */
export async function openProfile(browser: Windows, server: TestServer, viewport = PHONE) {
  const context = await browser.newContext({ baseURL: server.url, viewport, hasTouch: true });
  context.setDefaultTimeout(PATIENCE_MS);
  const consoleProblems: string[] = [];
  context.on('weberror', (error) => consoleProblems.push(String(error.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type()) && !FAILED_REQUEST.test(message.text());
    if (isProblem) consoleProblems.push(message.text());
  });
  const page = await context.newPage();
  await page.goto('/');
  return { context, page, consoleProblems };
}

/** Adds a user, signs them in on a new profile and waits for the first download. */
export async function openDevice(browser: Windows, server: TestServer, options: DeviceOptions = {}) {
  const { viewport, path, ...given } = options;
  const user = await server.addUser(given);
  const profile = await openProfile(browser, server, viewport);
  await signIn(profile.page, user.email);
  await badgeSays(profile.page, 'Synced');
  if (path) await profile.page.goto(path);
  return { ...profile, user };
}

/**
 * Call once in a test file. Each test gets an empty real server that serves the built app, and fails if the
 * browser's console shows an error or a warning.
 */
export function setUpBrowser(launch = launchChromium) {
  let browser: Browser;
  let server: TestServer;
  let profiles: { context: BrowserContext; consoleProblems: string[] }[] = [];

  function tracked<T extends (typeof profiles)[number]>(profile: T) {
    profiles.push(profile);
    return profile;
  }

  beforeAll(async () => {
    browser = await launch();
  });
  afterAll(() => browser.close());
  beforeEach(async () => {
    profiles = [];
    server = await startTestServer({ web: true });
  });
  afterEach(async () => {
    const problems = profiles.flatMap((profile) => profile.consoleProblems);
    const pages = browser.contexts().flatMap((context) => context.pages());
    const frozen = await Promise.all(pages.map((page) => isFrozen(page)));
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.close();
    if (frozen.includes(true)) throw new Error(FROZEN);
    expect(problems).toEqual([]);
  });

  return {
    get browser() {
      return browser;
    },
    get server() {
      return server;
    },
    openProfile: async (viewport?: typeof PHONE) => tracked(await openProfile(browser, server, viewport)),
    openDevice: async (options?: DeviceOptions) => tracked(await openDevice(browser, server, options)),
  };
}
