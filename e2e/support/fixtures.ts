import type { Locale } from '@footprint/core/i18n/text';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { newOwner, type Client } from '../../apps/api/test/client';
import { createStorage, spawnApi } from '../../apps/api/test/server';

export type Owner = Awaited<ReturnType<typeof newOwner>>;

type TestFixtures = {
  /** A new account that owns a new organization, as an API client. */
  owner: Owner;
  /** Another browser, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

type WorkerFixtures = {
  /** Settings over the defaults, such as `test.use({ serverSettings: { AI_PROVIDER: 'local' } })`. */
  serverSettings: Record<string, string>;
  /** The built server and app, on a free port and empty storage. */
  server: { url: string; dataDir: string };
};

const failOnPageErrors = (context: BrowserContext) =>
  context.on('weberror', (thrown) => expect.soft(thrown.error().stack, 'an uncaught error in the page').toBeNull());

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, use) => {
      const storage = await createStorage();
      const { url, stop } = await spawnApi({ ...storage.env, ...serverSettings });
      await use({ url, dataDir: storage.env.DATA_DIR });
      await stop();
      await storage.remove();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  context: ({ context }, use) => use(failOnPageErrors(context)),
  owner: async ({ server }, use) => use(await newOwner(server.url)),
  newDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = failOnPageErrors(await browser.newContext(options));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

/** Opens the app at `path` with this person already signed in, by leaving in storage what signing in leaves. */
export const openAs = async (page: Page, person: Client, path = '/', locale: Locale = 'en') => {
  const me = await person.ok('GET', '/me');
  await page.goto(`${person.url}/api/v1/health`);
  await page.evaluate((rows) => void Object.assign(localStorage, rows), {
    language: locale,
    session: JSON.stringify({ userId: me.user.id, token: person.token }),
    [`v1/${me.user.id}/me`]: JSON.stringify(me),
  });
  await page.goto(person.url + path);
};
