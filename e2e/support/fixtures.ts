import {
  test as baseTest,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';

import {createStorageState, type Preferences} from './storageState';
import {createUser, type TestUser} from './users';

type Fixtures = {
  /** A new user who has accepted the rules. */
  user: TestUser;
  /** Creates a blank page on a device of its own, signed in as `user`. */
  createPage: (user: TestUser | null) => Promise<Page>;
  /** Like `createPage`, then starts the app on `link`, such as `/books/ID`. */
  openApp: (user: TestUser | null, link?: string) => Promise<Page>;
};

export const test = baseTest.extend<Preferences & Fixtures>({
  theme: ['dark', {option: true}],
  language: ['en', {option: true}],

  user: async ({language}, provide) => {
    await provide(await createUser({locale: language}));
  },

  createPage: async ({browser, theme, language}, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async user => {
      const context = await browser.newContext({
        storageState: createStorageState(user?.token, {theme, language}),
      });
      context.on('weberror', webError => pageErrors.push(webError.error()));
      contexts.push(context);
      return context.newPage();
    });

    await Promise.all(contexts.map(context => context.close()));
    const stackTraces = pageErrors.map(error => error.stack || error.message);
    expect(stackTraces, 'uncaught errors in the page').toEqual([]);
  },

  openApp: async ({createPage}, provide) => {
    await provide(async (user, link = '/') => {
      const page = await createPage(user);
      await page.goto(link);
      return page;
    });
  },
});

export {expect};
