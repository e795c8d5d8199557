import type {FrameLocator, Page} from '@playwright/test';

import {LAUNCH_OPTIONS} from '../support/chromium';
import {expect as appExpect, test as appTest} from '../support/fixtures';
import type {TestUser} from '../support/users';
import {MEDIA_TIMEOUT_MS, recordPeerConnections} from './mediaStats';
import {
  FAKE_DEVICE_ARGS,
  findMissingRequirement,
  startMediaNamespace,
  type MediaNamespace,
} from './namespace';

type Fixtures = {
  /** Skips the test where no namespace can be made. In CI, that fails instead. */
  network: MediaNamespace;
  /** Joins the call at `link` in the app. A listener has denied both permissions. */
  joinCall: (
    user: TestUser,
    link: string,
    role: 'publisher' | 'listener',
  ) => Promise<FrameLocator>;
};

const skipReason = process.env.CI ? undefined : findMissingRequirement();

export const expect = appExpect.configure({timeout: MEDIA_TIMEOUT_MS});

export const getRoom = (page: Page): FrameLocator =>
  page.getByTestId('web-view').contentFrame();

export const test = appTest.extend<
  Fixtures,
  {namespace: MediaNamespace | null}
>({
  namespace: [
    async ({}, provide) => {
      const namespace = skipReason ? null : await startMediaNamespace();
      await provide(namespace);
      await namespace?.close();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  browser: async ({playwright: {chromium}, namespace}, provide) => {
    const browser = namespace
      ? await chromium.connect(namespace.browserEndpoint)
      : await chromium.launch({
          args: [...LAUNCH_OPTIONS.args, ...FAKE_DEVICE_ARGS],
        });
    await provide(browser);
    await browser.close();
  },

  network: async ({namespace}, provide, testInfo) => {
    if (!namespace) {
      return testInfo.skip(true, skipReason);
    }
    testInfo.slow();
    await provide(namespace);
    namespace.apiRelay.setReachable(true);
    namespace.janusRelay.setReachable(true);
  },

  joinCall: async ({createPage, network: _network}, provide) => {
    await provide(async (user, link, role) => {
      const page = await createPage(user);
      page.setDefaultTimeout(MEDIA_TIMEOUT_MS);
      await page.addInitScript(recordPeerConnections);
      if (role === 'publisher') {
        await page.context().grantPermissions(['camera', 'microphone']);
      }
      await page.goto(link);
      const room = getRoom(page);
      await room.getByRole('button', {name: /^Join/}).click();
      await expect(room.getByRole('button', {name: 'Leave'})).toBeVisible();
      return room;
    });
  },
});
