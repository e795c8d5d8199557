import {randomUUID} from 'node:crypto';

import {captureScreen} from './support/captureScreen';

const QUEUE = {user: 'nurarslan', link: '/moderation'};
const GROUPS_PATH = '/moderation/report-groups';

captureScreen('queue', {
  ...QUEUE,
  request: GROUPS_PATH,
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'failed-next-page',
    'longest-text',
    'large-text',
  ],
});

captureScreen('forbidden', {link: QUEUE.link});

captureScreen('filter', {
  ...QUEUE,
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('common.filter')}).click();
    await page.getByRole('radio', {name: t('safety.reasons.spam')}).click();
  },
});

captureScreen('suspension', {
  ...QUEUE,
  steps: ({page, t}) =>
    page
      .getByRole('button', {name: t('moderation.decision.suspend')})
      .first()
      .click(),
  treatments: ['longest-text', 'large-text'],
});

captureScreen('group', {
  ...QUEUE,
  link: async ({findId}) => `/moderation/reports/${await findId(GROUPS_PATH)}`,
  request: `${GROUPS_PATH}/*`,
  treatments: [
    'loading',
    'error',
    'offline',
    'not-found',
    'longest-text',
    'large-text',
  ],
});

captureScreen('group-forbidden', {link: `/moderation/reports/${randomUUID()}`});

captureScreen('author-sanctions', {
  ...QUEUE,
  link: async ({findId}) => `/moderation/reports/${await findId(GROUPS_PATH)}`,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('moderation.author.sanctions')}).click(),
});

captureScreen('appeals', {
  ...QUEUE,
  link: '/moderation?tab=appeals',
  request: '/moderation/appeals',
  treatments: ['loading', 'empty', 'error', 'longest-text', 'large-text'],
});

captureScreen('history', {
  ...QUEUE,
  link: '/moderation?tab=history',
  request: '/moderation/audit-entries',
  treatments: ['loading', 'empty', 'error', 'longest-text', 'large-text'],
});

captureScreen('terms', {
  ...QUEUE,
  link: '/moderation/terms',
  request: '/flagged-terms',
  treatments: ['loading', 'error', 'offline', 'large-text'],
});

captureScreen('terms-empty', {
  ...QUEUE,
  link: '/moderation/terms',
  prepare: ({page}) =>
    page.route('**/flagged-terms', route => route.fulfill({json: {terms: []}})),
});
