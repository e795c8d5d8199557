import {randomUUID} from 'node:crypto';

import {test} from '../support/fixtures';
import {API_URL} from '../support/stack';
import {captureScreen} from './support/captureScreen';
import {saveScreenshots} from './support/saveScreenshots';

captureScreen('account', {
  link: '/settings/account',
  treatments: ['offline', 'longest-text', 'large-text'],
});
captureScreen('account-unverified', {user: 'new', link: '/settings/account'});
captureScreen('other-sessions-dialog', {
  link: '/settings/account',
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('account.otherSessions.title')}).click(),
  treatments: ['large-text'],
});
captureScreen('password-change', {
  link: '/settings/password',
  treatments: ['large-text'],
});
captureScreen('email-change', {
  link: '/settings/email',
  treatments: ['large-text'],
});
captureScreen('email-verification', {
  user: 'new',
  link: '/settings/email-verification',
  treatments: ['large-text'],
});
captureScreen('email-verified', {link: '/settings/email-verification'});
captureScreen('email-code-refused', {
  user: 'new',
  link: '/settings/email-verification',
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('account.code.send')}).click();
    await page.getByRole('textbox').fill('20481632');
    await page.getByRole('button', {name: t('common.confirm')}).click();
  },
  treatments: ['large-text'],
});
captureScreen('deletion', {
  link: '/settings/account-deletion',
  treatments: ['large-text'],
});
captureScreen('deletion-dialog', {
  link: '/settings/account-deletion',
  steps: async ({page, t}) => {
    await page.getByLabel(t('account.currentPassword')).fill('any-password');
    await page
      .getByRole('button', {name: t('account.deletion.submit')})
      .click();
  },
  treatments: ['large-text'],
});
captureScreen('password-reset', {
  user: null,
  link: '/password-reset',
  treatments: ['large-text'],
});
captureScreen('password-reset-code', {
  user: null,
  link: async () =>
    `/password-reset?email=ada.${randomUUID().slice(0, 4)}@example.com`,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('account.code.send')}).click(),
  treatments: ['large-text'],
});

const SERVER_PAGES = {
  rules: 'rules',
  privacy: 'privacy',
  contact: 'contact',
  deletion: 'account-deletion',
  link: 'links/books/1',
};

for (const [name, path] of Object.entries(SERVER_PAGES)) {
  test(`page-${name}`, async ({createPage, language}) => {
    const page = await createPage(null);
    await page.goto(`${API_URL}/${path}?locale=${language}`);
    await saveScreenshots(page, {fullPage: true});
  });
}
