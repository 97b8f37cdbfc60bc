import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { API_URL } from './addresses';
import { en } from '../../src/services/i18n/locales/en';
import { zhHant } from '../../src/services/i18n/locales/zh-Hant';

export { expect };

export const test = baseTest.extend({
  appLocale: ['en', { option: true }],

  locale: ({ appLocale }, provide) => provide(appLocale === 'en' ? 'en-GB' : 'zh-HK'),

  /** Fails the test on an uncaught exception in the app. */
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.addInitScript((apiUrl) => localStorage.setItem('dev.apiUrl', apiUrl), API_URL);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  /** Translates a key into the language under test. */
  t: async ({ appLocale }, provide) => {
    const resources = { en: { translation: en }, 'zh-Hant': { translation: zhHant } };
    await provide(
      await createInstance().init({ lng: appLocale, resources, interpolation: { escapeValue: false } }),
    );
  },

  /**
   * Opens the app signed in to a private copy of a demo family, on `childName`'s home if given.
   * Returns the account and an API client with its session.
   */
  openFamily: async ({ page, playwright, appLocale }, provide) => {
    await provide(async (familyName, childName) => {
      const response = await page.request.post(`${API_URL}/dev/families/${familyName}?locale=${appLocale}`, {
        timeout: 90_000,
      });
      await expect(response).toBeOK();
      const { token, account } = await response.json();
      await page.addInitScript(
        (session) => {
          // Once only, so that a reload after sign-out stays signed out.
          if (!sessionStorage.getItem(session.accountId)) {
            sessionStorage.setItem(session.accountId, 'stored');
            localStorage.setItem('leklek.session', JSON.stringify(session));
          }
        },
        { token, accountId: account.id },
      );
      await page.goto('/');
      if (childName) {
        await page.getByRole('button', { name: childName }).click();
      }
      const extraHTTPHeaders = { Authorization: `Bearer ${token}` };
      return { account, api: await playwright.request.newContext({ baseURL: API_URL, extraHTTPHeaders }) };
    });
  },

  /** Saves screenshots/<name>.<language>-<width>.png and checks the screen with axe. */
  captureScreen: async ({ page, appLocale, viewport }, provide) => {
    await provide(async (name) => {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: `screenshots/${name}.${appLocale}-${viewport.width}.png`,
        animations: 'disabled',
        style: '[data-testid^="dev-"] { display: none }',
      });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
        );
      expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
    });
  },
});
