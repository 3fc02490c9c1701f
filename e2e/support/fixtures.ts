import { test as base, expect } from '@playwright/test';

import { signUp } from '../../apps/api/test/support/apiClient.ts';
import { AppDriver } from './AppDriver.ts';
import { startServers } from './servers.ts';

export { expect };

export const parseTokyoTime = (localTime) =>
  new Date(`${localTime}+09:00`).toISOString();

/** The device clock in browser tests: a Thursday morning. */
const NOW = parseTokyoTime('2027-01-07T09:00');

export const test = base.extend({
  servers: [
    // Playwright requires a destructuring pattern here.
    async ({ browser: _browser }, use) => {
      const servers = await startServers();
      await use(servers);
      await servers.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** An API client for a new English-locale account. */
  account: async ({ servers }, use) => {
    await servers.resetRateLimits();
    await use(await signUp(servers, { locale: 'en' }));
  },

  launchApp: async ({ browser, servers }, use) => {
    const apps = [];
    await use(async ({ now = NOW, ...contextOptions } = {}) => {
      apps.push(
        await AppDriver.launch(
          await browser.newContext(contextOptions),
          servers,
          now,
        ),
      );
      return apps.at(-1);
    });
    for (const { page } of apps) await page.context().close();
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  },

  launchSignedIn: async ({ launchApp, account }, use) =>
    use(async ({ path, ...options } = {}) => {
      const app = await launchApp(options);
      await app.signIn(account);
      if (path) await app.openPath(path);
      return app;
    }),
});
