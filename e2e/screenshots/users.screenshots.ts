import {captureScreen} from './support/captureScreen';

captureScreen('own-profile', {
  link: '/profile',
  request: '/users/*',
  treatments: [
    'loading',
    'error',
    'offline',
    'suspended',
    'longest-text',
    'large-text',
  ],
});
captureScreen('own-profile-new', {user: 'new', link: '/profile'});
captureScreen('profile', {
  link: async ({findId}) => `/users/${await findId('/users?q=mertk')}`,
  request: '/users/*',
  treatments: [
    'loading',
    'error',
    'offline',
    'not-found',
    'longest-text',
    'large-text',
  ],
});
captureScreen('profile-menu', {
  link: '/users?handle=mertk',
  steps: ({page, t}) =>
    page
      .getByRole('button', {name: t('users.profile.options'), exact: true})
      .click(),
});
captureScreen('profile-editor', {
  link: '/profile-editor',
  treatments: ['offline', 'suspended', 'longest-text', 'large-text'],
});
captureScreen('profile-editor-camera-denied', {
  user: 'new',
  link: '/profile-editor',
  prepare: ({page}) => page.context().grantPermissions([]),
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('users.editor.addPhoto')}).click();
    await page.getByRole('button', {name: t('photos.takePhoto')}).click();
  },
});
captureScreen('followers', {
  link: async ({findId}) =>
    `/users/${await findId('/users?q=elifokur')}/followers`,
  request: '/users/*/followers',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'not-found',
    'loading-next-page',
    'failed-next-page',
    'longest-text',
    'large-text',
  ],
});
captureScreen('suggestions', {
  user: 'rojdatan',
  link: '/user-search',
  request: '/user-suggestions',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});
captureScreen('search-empty', {
  link: '/user-search',
  steps: async ({page, t}) => {
    await page.getByPlaceholder(t('users.search.placeholder')).fill('xyz');
    await page.getByText(t('users.search.emptyTitle')).waitFor();
  },
});
