import {captureScreen} from './support/captureScreen';

const BLOCKED_USERS_LINK = '/settings/blocked-users';
const SANCTIONS = {user: 'emrecelik', link: '/settings/sanctions'};

for (const [stepCount, name] of ['menu', 'report', 'report-sent'].entries()) {
  captureScreen(name, {
    user: 'new',
    link: async ({findId}) => `/posts/${await findId('/discover')}`,
    steps: async ({page, t}) => {
      await page.getByRole('button', {name: t('posts.menu.label')}).click();
      if (stepCount >= 1) {
        await page.getByRole('button', {name: t('common.report')}).click();
        await page.getByRole('radio').first().click();
      }
      if (stepCount >= 2) {
        await page
          .getByRole('button', {name: t('safety.report.submit')})
          .click();
        await page.getByText(t('safety.report.sent.title')).waitFor();
      }
    },
  });
}

captureScreen('term-prompt', {
  user: 'new',
  link: '/composer?text=Beyinsiz',
  steps: async ({page, t}) => {
    await page.waitForLoadState('networkidle');
    await page
      .getByRole('button', {name: t('posts.composer.publish'), exact: true})
      .click();
  },
});

captureScreen('blocked-users', {
  link: BLOCKED_USERS_LINK,
  request: '/me/blocks',
  treatments: ['loading', 'empty', 'error', 'longest-text'],
});

captureScreen('handle-report', {
  link: BLOCKED_USERS_LINK,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('safety.handleReport.title')}).click(),
});

captureScreen('sanctions', {
  ...SANCTIONS,
  request: '/me/sanctions',
  treatments: ['loading', 'empty', 'error'],
});

captureScreen('appeal', {
  ...SANCTIONS,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('safety.appeal.action')}).click(),
});
