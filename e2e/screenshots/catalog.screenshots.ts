import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {captureScreen} from './support/captureScreen';
import type {LinkContext} from './support/clubLinks';

const MODERATOR_HANDLE = 'nurarslan';
const CATALOG = {user: MODERATOR_HANDLE, link: '/moderation/catalog'};
const EDITOR_LINK = '/moderation/book-editor';
const DUPLICATE_EDITOR = {
  user: MODERATOR_HANDLE,
  link: async ({findId}: LinkContext) =>
    `${EDITOR_LINK}?bookId=${await findId('/books?q=9786257303927')}`,
};

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', {name}).click();

const selectSuggestion = async (page: Page, t: TFunction) => {
  await page.getByRole('tab', {name: t('catalog.tabs.suggestions')}).click();
  await page.getByRole('checkbox').first().click();
};

captureScreen('books', {
  ...CATALOG,
  request: '/moderation/books',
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

captureScreen('forbidden', {link: CATALOG.link});

for (const tab of ['suggestions', 'corrections'] as const) {
  captureScreen(tab, {
    ...CATALOG,
    steps: ({page, t}) =>
      page.getByRole('tab', {name: t(`catalog.tabs.${tab}`)}).click(),
    request: `/moderation/books/${tab}`,
    treatments: ['loading', 'empty', 'error', 'longest-text', 'large-text'],
  });
}

captureScreen('selection', {
  ...CATALOG,
  steps: async ({page, t}) => {
    await selectSuggestion(page, t);
    await clickButton(page, t('common.selectAll'));
  },
  treatments: ['large-text'],
});

captureScreen('rejection', {
  ...CATALOG,
  steps: async ({page, t}) => {
    await selectSuggestion(page, t);
    await clickButton(page, t('catalog.suggestions.rejectSelected'));
  },
  treatments: ['large-text'],
});

captureScreen('new-book', {user: MODERATOR_HANDLE, link: EDITOR_LINK});

captureScreen('editor', {
  ...DUPLICATE_EDITOR,
  request: '/books/*',
  treatments: ['loading', 'error', 'not-found', 'longest-text', 'large-text'],
});

captureScreen('merge-picker', {
  ...DUPLICATE_EDITOR,
  steps: ({page, t}) => clickButton(page, t('catalog.merge.action')),
});

captureScreen('merge-confirmation', {
  ...DUPLICATE_EDITOR,
  steps: async ({page, t}) => {
    await clickButton(page, t('catalog.merge.action'));
    await clickButton(page, 'Ötüken');
  },
  treatments: ['large-text'],
});

captureScreen('correction-form', {
  link: async ({findId}) =>
    `/books/${await findId('/books?q=Aylak Adam')}/correction`,
  treatments: ['suspended', 'longest-text', 'large-text'],
});
