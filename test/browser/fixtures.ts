import { test as baseTest, expect } from '@playwright/test';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { startPreview } from '../../dev/preview/startPreview';
import { prepareDemoDatabase } from '../../dev/server/demoDatabase';
import { startDevServer } from '../../dev/server/devServer';
import { createAppSteps } from './appSteps';

export const test = baseTest.extend({
  /** A preview with its own dev server and database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async baseURL({}, provide) {
    const databaseUrl = await createTemporaryDatabase();
    try {
      await prepareDemoDatabase(databaseUrl);
      const server = await startDevServer({ databaseUrl, port: 0 });
      const preview = await startPreview({
        apiUrl: server.url,
        port: 0,
        reloadsOnChange: false,
      });
      await provide(preview.url);
      await preview.stop();
      await server.stop();
    } finally {
      await dropDatabase(databaseUrl);
    }
  },

  /** Opens the preview. An uncaught error in the page fails the test. */
  async app({ page }, provide) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.goto('/');
    await provide(createAppSteps(page));
    expect(pageErrors).toEqual([]);
  },
});
