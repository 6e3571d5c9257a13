/* eslint no-empty-pattern: off -- Playwright requires a destructured first parameter. */
import { test as baseTest, expect } from "@playwright/test";
import { Phone } from "./Phone";
import { startApiServer } from "./startApiServer";

export { expect };

export const test = baseTest.extend({
  /** `{previewUrl, printServiceUrl, serverUrl, storageEnv}` of the servers that tests share. */
  async servers({}, provide) {
    await provide(JSON.parse(process.env.E2E_SERVERS));
  },

  /** The uncaught errors of every phone in the test. Any entry fails the test. */
  async pageErrors({}, provide) {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors, "Uncaught page errors").toEqual([]);
  },

  /** A signed-out phone that shows the app in the test's `page`. */
  async phone({ page, servers, pageErrors }, provide) {
    await provide(await Phone.launch(page, servers, pageErrors));
  },

  /** Opens another signed-out phone, with a `serverUrl` and browser context options if given. */
  async openPhone({ browser, servers, pageErrors }, provide) {
    const contexts = [];
    await provide(async ({ serverUrl = servers.serverUrl, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      return Phone.launch(await context.newPage(), { ...servers, serverUrl }, pageErrors);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** The URL of a second server process on the same database and media directory. */
  async secondServerUrl({ servers }, provide) {
    const server = await startApiServer(servers);
    await provide(server.url);
    await server.stop();
  },
});
