import {captureScreen} from './support/captureScreen';

captureScreen('own-profile', {
  link: '/profile',
  request: '/users/*',
  treatments: ['loading', 'error', 'offline', 'large-text'],
});
captureScreen('own-profile-new', {user: 'new', link: '/profile'});
captureScreen('profile', {
  link: async ({findId}) => `/users/${await findId('/users?q=mertk')}`,
  request: '/users/*',
  treatments: ['not-found', 'longest-text', 'large-text'],
});
captureScreen('profile-menu', {
  link: '/users?handle=mertk',
  steps: ({page, t}) =>
    page
      .getByRole('button', {name: t('users.profile.options'), exact: true})
      .click(),
});
captureScreen('profile-editor', {link: '/profile-editor'});
captureScreen('followers', {
  link: async ({findId}) =>
    `/users/${await findId('/users?q=elifokur')}/followers`,
  request: '/users/*/followers',
  treatments: ['empty', 'failed-next-page', 'longest-text', 'large-text'],
});
captureScreen('suggestions', {
  user: 'new',
  link: '/user-search',
  request: '/user-suggestions',
  treatments: ['loading', 'empty', 'error'],
});
captureScreen('search-empty', {
  link: '/user-search',
  steps: async ({page, t}) => {
    await page.getByPlaceholder(t('users.search.placeholder')).fill('xyz');
    await page.getByText(t('users.search.emptyTitle')).waitFor();
  },
});
