import {captureScreen} from './support/captureScreen';

captureScreen('settings', {
  link: '/settings',
  treatments: ['suspended', 'large-text'],
});
captureScreen('settings-moderator', {user: 'nurarslan', link: '/settings'});
captureScreen('theme-sheet', {
  link: '/settings',
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('settings.theme')}).click(),
});
captureScreen('notification-settings', {
  user: 'new',
  link: '/settings/notifications',
  request: '/me/notification-settings',
  treatments: ['loading', 'error', 'offline', 'large-text'],
});
captureScreen('sign-out-dialog', {
  link: '/composer',
  steps: async ({page, t}) => {
    await page.getByRole('textbox').fill('Yarım kalan bir cümle');
    await page.goto('/settings');
    await page.getByRole('button', {name: t('auth.signOut.action')}).click();
    await page.getByText(t('auth.signOut.title')).waitFor();
  },
  treatments: ['large-text'],
});
