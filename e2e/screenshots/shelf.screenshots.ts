import {captureScreen} from './support/captureScreen';

captureScreen('grid', {
  link: '/shelf',
  request: '/users/*/shelf',
  treatments: [
    'loading',
    'error',
    'offline',
    'loading-next-page',
    'failed-next-page',
    'longest-text',
    'large-text',
  ],
});

captureScreen('empty', {user: 'new', link: '/shelf'});

captureScreen('reading', {link: '/shelf?shelf=reading'});

captureScreen('list', {
  link: '/shelf',
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('shelf.layouts.list')}).click(),
  request: '/users/*/shelf',
  treatments: ['longest-text', 'large-text'],
});

captureScreen('sort', {
  link: '/shelf?shelf=want',
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('shelf.sorts.recent')}).click(),
});

captureScreen('search-empty', {
  link: '/shelf',
  steps: async ({page, t}) => {
    await page
      .getByRole('button', {name: t('common.search'), exact: true})
      .click();
    await page.getByRole('searchbox').fill('tutunamayanlar');
    await page.getByText(t('shelf.empty.searchTitle')).waitFor();
  },
});

captureScreen('other-user', {
  link: async ({findId}) => `/shelf?userId=${await findId('/users?q=mertk')}`,
  request: '/users/*/shelf',
  treatments: ['empty', 'not-found', 'longest-text'],
});
