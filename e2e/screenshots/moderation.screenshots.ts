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
});

captureScreen('group', {
  ...QUEUE,
  link: async ({findId}) => `/moderation/reports/${await findId(GROUPS_PATH)}`,
  request: `${GROUPS_PATH}/*`,
  treatments: ['loading', 'not-found', 'longest-text', 'large-text'],
});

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
  treatments: ['empty'],
});

captureScreen('history', {
  ...QUEUE,
  link: '/moderation?tab=history',
  request: '/moderation/audit-entries',
  treatments: ['empty'],
});

captureScreen('terms', {...QUEUE, link: '/moderation/terms'});
