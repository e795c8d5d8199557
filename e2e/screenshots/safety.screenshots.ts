import {
  captureScreen,
  type PageContext,
  type ScreenOptions,
} from './support/captureScreen';

const BLOCKED_USERS_LINK = '/settings/blocked-users';
const SANCTIONS = {user: 'emrecelik', link: '/settings/sanctions'};

const POST: ScreenOptions = {
  user: 'new',
  link: async ({findId}) => `/posts/${await findId('/discover')}`,
};

const openMenu = ({page, t}: PageContext) =>
  page.getByRole('button', {name: t('posts.menu.label')}).click();

const fillReport = async (context: PageContext) => {
  const {page, t} = context;
  await openMenu(context);
  await page.getByRole('button', {name: t('common.report')}).click();
  await page.getByRole('radio').first().click();
};

const submitReport = ({page, t}: PageContext) =>
  page.getByRole('button', {name: t('safety.report.submit')}).click();

captureScreen('menu', {...POST, steps: openMenu});

captureScreen('report', {
  ...POST,
  steps: fillReport,
  treatments: ['large-text'],
});

captureScreen('report-offline', {
  ...POST,
  steps: async context => {
    await fillReport(context);
    await context.page.context().setOffline(true);
    await submitReport(context);
  },
});

captureScreen('report-sent', {
  ...POST,
  steps: async context => {
    const {page, t} = context;
    await fillReport(context);
    await submitReport(context);
    await page.getByText(t('safety.report.sent.title')).waitFor();
  },
  treatments: ['longest-text', 'large-text'],
});

captureScreen('term-prompt', {
  user: 'new',
  link: '/composer?text=Beyinsiz',
  steps: async ({page, t}) => {
    await page.waitForLoadState('networkidle');
    await page
      .getByRole('button', {name: t('posts.composer.publish'), exact: true})
      .click();
  },
  treatments: ['large-text'],
});

captureScreen('blocked-users', {
  link: BLOCKED_USERS_LINK,
  request: '/me/blocks',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});

captureScreen('handle-report', {
  link: BLOCKED_USERS_LINK,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('safety.handleReport.title')}).click(),
});

captureScreen('sanctions', {
  ...SANCTIONS,
  request: '/me/sanctions',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'suspended',
    'longest-text',
    'large-text',
  ],
});

captureScreen('appeal', {
  ...SANCTIONS,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('safety.appeal.action')}).click(),
  treatments: ['large-text'],
});
