import {randomBytes} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {signOut} from '../../src/services/api/generated/sdk.gen';
import {captureScreen} from './support/captureScreen';

const fillSignUpForm = async (page: Page, t: TFunction) => {
  const handle = `isil_${randomBytes(3).toString('hex')}`;
  await page.getByLabel(t('auth.fields.displayName')).fill('Işıl Çağlar');
  await page.getByLabel(t('auth.fields.handle')).fill(handle);
  await page.getByLabel(t('auth.fields.email')).fill(`${handle}@example.com`);
  await page
    .getByLabel(t('auth.fields.password'), {exact: true})
    .fill('screenshot-password');
  await page
    .getByText(t('auth.signUpForm.handleAvailable', {handle}))
    .waitFor();
};

captureScreen('welcome', {
  user: null,
  link: '/welcome',
  treatments: ['large-text'],
});

captureScreen('session-expired', {
  link: '/',
  prepare: ({client}) => signOut({client}),
  treatments: ['large-text'],
});

captureScreen('sign-in', {
  user: null,
  link: '/sign-in',
  treatments: ['offline', 'large-text'],
});

captureScreen('sign-in-refused', {
  user: null,
  link: '/sign-in',
  steps: async ({page, t}) => {
    const email = `okur_${randomBytes(3).toString('hex')}@example.com`;
    await page.getByLabel(t('auth.fields.email')).fill(email);
    await page
      .getByLabel(t('auth.fields.password'), {exact: true})
      .fill('wrong-password');
    await page.getByRole('button', {name: t('auth.signIn')}).click();
    await page.getByText(t('errors.invalid_credentials')).waitFor();
  },
});

captureScreen('sign-up', {
  user: null,
  link: '/sign-up',
  steps: ({page, t}) => fillSignUpForm(page, t),
  treatments: ['large-text'],
});

captureScreen('sign-up-invalid', {
  user: null,
  link: '/sign-up',
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('common.continue')}).click(),
});

captureScreen('rules-acceptance', {
  user: null,
  link: '/sign-up',
  steps: async ({page, t}) => {
    await fillSignUpForm(page, t);
    await page.getByRole('button', {name: t('common.continue')}).click();
    await page.getByRole('button', {name: t('auth.rules.accept')}).waitFor();
  },
  treatments: ['large-text'],
});
