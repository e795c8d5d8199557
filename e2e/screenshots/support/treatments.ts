import {
  expect,
  type Locator,
  type Page,
  type Request,
  type Route,
} from '@playwright/test';
import type {TFunction} from 'i18next';

import {API_URL} from '../../support/stack';
import {enlargeText} from './largeText';
import {lengthenText} from './longestText';

type Context = {
  page: Page;
  t: TFunction;
  request: string | undefined;
  pendingRequests: Set<Request>;
};

type RouteHandler = (route: Route, context: Context) => unknown;

/** `intercept` runs before the app starts, and `finish` after the steps. */
export type Treatment = {
  intercept?: (context: Context) => Promise<unknown>;
  finish?: (context: Context) => Promise<unknown>;
};

const NEXT_PAGE_CURSOR = 'next-page';

/** Answers the GET requests for the screen's `request` path with `handler`. */
const interceptWith = (handler: RouteHandler) => (context: Context) => {
  if (!context.request) {
    throw new Error('This treatment needs the `request` option.');
  }
  const pattern = new RegExp(`^${context.request.replaceAll('*', '[^/]+')}$`);
  return context.page.route(
    url => url.origin === API_URL && pattern.test(url.pathname),
    route =>
      route.request().method() === 'GET'
        ? handler(route, context)
        : route.fallback(),
  );
};

const leaveUnanswered: RouteHandler = (route, {pendingRequests}) =>
  pendingRequests.delete(route.request());

const failWith =
  (status: number, code: string): RouteHandler =>
  route =>
    route.fulfill({status, json: {code, message: code}});

const overrideFields =
  (fields: object): RouteHandler =>
  async route => {
    const response = await route.fetch();
    const json = {...(await response.json()), ...fields};
    await route.fulfill({response, json});
  };

const isNextPageRequest = (request: Request): boolean =>
  request.url().includes(`cursor=${NEXT_PAGE_CURSOR}`);

/** Gives a list of any length a second page, which `handler` answers. */
const interceptNextPageWith = (handler: RouteHandler) =>
  interceptWith((route, context) =>
    isNextPageRequest(route.request())
      ? handler(route, context)
      : overrideFields({nextCursor: NEXT_PAGE_CURSOR})(route, context),
  );

const scrollToEnd = (page: Page): Promise<void> =>
  page
    .locator('#root div')
    .evaluateAll(elements =>
      elements
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .forEach(element => (element.scrollTop = element.scrollHeight)),
    );

/** A virtualized list grows as its rows are measured, so this scrolls again. */
const scrollToFooter = async (footer: Locator): Promise<void> => {
  await expect(async () => {
    await scrollToEnd(footer.page());
    await expect(footer).toBeInViewport({timeout: 500});
  }).toPass({intervals: [0], timeout: 30_000});
  await scrollToEnd(footer.page());
};

const lengthenResponses = ({page}: Context) =>
  page.route(`${API_URL}/**`, async (route, request) => {
    if (request.method() !== 'GET' || request.resourceType() !== 'xhr') {
      return route.fallback();
    }
    const response = await route.fetch();
    const body = JSON.stringify(await response.json(), lengthenText);
    return route.fulfill({response, body});
  });

const suspendUser = (context: Context) =>
  interceptWith(
    overrideFields({
      status: 'suspended',
      suspendedUntil: '2099-03-15T12:00:00Z',
    }),
  )({...context, request: '/me'});

const failWithServerError = failWith(500, 'internal_error');

export const TREATMENTS = {
  loading: {intercept: interceptWith(leaveUnanswered)},
  empty: {
    intercept: interceptWith(overrideFields({items: [], nextCursor: null})),
  },
  error: {
    intercept: interceptWith(failWithServerError),
    // The error appears only after the query's automatic retries.
    finish: ({page, t}) =>
      page
        .getByRole('button', {name: t('common.retry')})
        .first()
        .waitFor(),
  },
  'not-found': {intercept: interceptWith(failWith(404, 'not_found'))},
  offline: {finish: ({page}) => page.context().setOffline(true)},
  suspended: {intercept: suspendUser},
  'loading-next-page': {
    intercept: interceptNextPageWith(leaveUnanswered),
    finish: ({page}) => scrollToFooter(page.getByRole('progressbar').last()),
  },
  'failed-next-page': {
    intercept: interceptNextPageWith(failWithServerError),
    finish: ({page, t}) =>
      scrollToFooter(page.getByText(t('common.states.pageFailed'))),
  },
  'longest-text': {intercept: lengthenResponses},
  'large-text': {intercept: enlargeText},
} satisfies Record<string, Treatment>;

export type TreatmentName = keyof typeof TREATMENTS;
