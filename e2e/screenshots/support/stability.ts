import {expect, type Page, type Request} from '@playwright/test';

const SAMPLE_INTERVAL_MS = 200;

/** Returns a live set of the requests of `page` that have not finished. */
export const trackRequests = (page: Page): Set<Request> => {
  const pendingRequests = new Set<Request>();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  return pendingRequests;
};

/** Waits until the app has rendered, no request is pending and nothing moves. */
export const waitUntilIdle = async (
  page: Page,
  pendingRequests: Set<Request>,
): Promise<void> => {
  // The second selector matches the server's own pages.
  const content = page.locator('#root [role], body > main');
  await content.first().waitFor({state: 'attached'});

  let previousMarkup: string | undefined;
  const isIdle = async (): Promise<boolean> => {
    const markup = await page.content();
    const isLoaded = pendingRequests.size === 0;
    const isUnchanged = markup === previousMarkup;
    previousMarkup = isLoaded ? markup : undefined;
    return isLoaded && isUnchanged;
  };
  await expect
    .poll(isIdle, {
      intervals: [SAMPLE_INTERVAL_MS],
      message: 'A request or an animation did not finish.',
    })
    .toBe(true);
};
