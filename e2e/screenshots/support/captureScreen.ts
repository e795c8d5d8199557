import type {Page} from '@playwright/test';
import i18next, {type TFunction} from 'i18next';

import '../../../src/i18n/i18n';
import type {Client} from '../../../src/services/api/generated/client';
import {test} from '../../support/fixtures';
import {createApiClient} from '../../support/users';
import {saveScreenshots} from './saveScreenshots';
import {findFirstId, getScreenshotUser} from './seedData';
import {trackRequests, waitUntilIdle} from './stability';
import {type Treatment, type TreatmentName, TREATMENTS} from './treatments';

type ApiContext = {
  /** Calls the API as the signed-in user. */
  client: Client;
  /** Returns the id of the first item of a list, such as `/books?q=aylak`. */
  findId: (listUrl: string) => Promise<string>;
};

/** `t` translates into the language of the variant that is being captured. */
export type PageContext = ApiContext & {page: Page; t: TFunction};

export type ScreenOptions = {
  /** A seeded handle (`elifokur` by default), `new`, or null for a guest. */
  user?: string | null;
  /** The link to open. A function can also create records through the API. */
  link: string | ((context: ApiContext) => Promise<string>);
  /** Runs before the app starts, to intercept requests or grant permissions. */
  prepare?: (context: PageContext) => Promise<unknown>;
  /** Leads from the opened screen to the state to capture. */
  steps?: (context: PageContext) => Promise<unknown>;
  /** The API path that treatments intercept; `*` matches one segment. */
  request?: string;
  /** Each treatment adds the screenshot `NAME-TREATMENT`. */
  treatments?: TreatmentName[];
};

const declareCapture = (
  title: string,
  {user: handle = 'elifokur', link, prepare, steps, request}: ScreenOptions,
  treatment: Treatment = {},
): void => {
  test(title, async ({createPage, language}) => {
    const user = await getScreenshotUser(handle, language);
    const client = createApiClient(user?.token);
    const page = await createPage(user);
    const context: PageContext = {
      client,
      findId: listUrl => findFirstId(client, listUrl),
      page,
      t: i18next.getFixedT(language),
    };
    const pendingRequests = trackRequests(page);
    const treatmentContext = {...context, request, pendingRequests};

    await prepare?.(context);
    await treatment.intercept?.(treatmentContext);
    await page.goto(typeof link === 'string' ? link : await link(context));
    await steps?.(context);
    if (treatment.finish) {
      await waitUntilIdle(page, pendingRequests);
      await treatment.finish(treatmentContext);
    }

    await waitUntilIdle(page, pendingRequests);
    await saveScreenshots(page);
    // A handler that is still running would fail when the page closes.
    await page.unrouteAll({behavior: 'ignoreErrors'});
  });
};

/** Declares a test that captures a screen, and one for each treatment. */
export const captureScreen = (name: string, options: ScreenOptions): void => {
  declareCapture(name, options);
  for (const treatmentName of options.treatments ?? []) {
    declareCapture(
      `${name}-${treatmentName}`,
      options,
      TREATMENTS[treatmentName],
    );
  }
};
