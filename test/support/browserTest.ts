import { test as base } from '@playwright/test';

import { createI18n } from '@/locales';

export { expect } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 450;

export const test = base.extend({
  fontScale: [1, { option: true }],

  /** Translates a key into the language of the running project. */
  t: async ({ locale }, provide) => {
    await provide(createI18n(locale === 'ja-JP' ? 'ja' : 'en').t);
  },

  /** Opens a path, with any of the dev entry's URL parameters. */
  openApp: async ({ page, baseURL, fontScale }, provide) => {
    // A dev server given as PREVIEW_URL must not reload the page during a test.
    await page.routeWebSocket(/\/hot$/, () => {});
    // `expo serve` has no single-page fallback, so a screen's path loads the root document.
    await page.route(
      ({ pathname }) => !pathname.includes('.'),
      (route) => route.continue(route.request().isNavigationRequest() ? { url: baseURL } : {}),
    );
    await provide(async (path = '/') => {
      const url = new URL(path, baseURL);
      if (fontScale !== 1) url.searchParams.set('fontScale', String(fontScale));
      await page.goto(url.href);
      await page.getByRole('heading').first().waitFor();
    });
  },

  /** Writes screenshots/<variant>/<name>.png. */
  captureScreen: async ({ page }, provide, testInfo) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: `${testInfo.project.name}/${name}.png`, caret: 'initial' });
    });
  },
});
