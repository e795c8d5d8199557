import type {Page} from '@playwright/test';

import {API_URL} from '../../support/stack';

/** Replaces `fields` in the API's responses for `path`, in which `*` matches one segment. */
export const overrideResponse = (page: Page, path: string, fields: object) =>
  page.route(`${API_URL}${path}`, async route => {
    const response = await route.fetch();
    const json = {...(await response.json()), ...fields};
    await route.fulfill({response, json});
  });
