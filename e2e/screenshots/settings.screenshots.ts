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
