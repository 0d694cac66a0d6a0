/** Opens the app in a browser context of its own, which is the equivalent of one phone. */
import type { Browser, Locator, Page } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from './chromium';

interface AppPageOptions {
  webAppUrl: string;
  apiUrl: string;
  /** `null` starts the app signed out. */
  user: { id: string; token: string } | null;
}

/** Returns a blank page. `page.goto(path)` starts the app. */
export async function createAppPage(
  browser: Browser,
  { webAppUrl, apiUrl, user }: AppPageOptions,
): Promise<Page> {
  const localStorage = [
    { name: 'apiUrl', value: apiUrl },
    { name: 'session', value: JSON.stringify(user && { token: user.token, userId: user.id }) },
  ];
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: webAppUrl,
    storageState: { cookies: [], origins: [{ origin: webAppUrl, localStorage }] },
  });
  return context.newPage();
}

/** Matches text on the focused screen only. Inactive tabs and lower stack screens stay in the DOM. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();
}

/** A string `name` must match exactly. */
export function findButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true }).first();
}

export function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return findButton(scope, name).tap();
}

/** Selects a bottom tab or a segment whose name starts with `name`. */
export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap();
}
