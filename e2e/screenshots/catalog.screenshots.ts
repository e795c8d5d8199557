import {captureScreen} from './support/captureScreen';

const CATALOG = {user: 'nurarslan', link: '/moderation/catalog'};
const EDITOR_LINK = '/moderation/book-editor';

captureScreen('books', {
  ...CATALOG,
  request: '/moderation/books',
  treatments: ['loading', 'empty', 'error', 'offline', 'longest-text'],
});

captureScreen('forbidden', {link: CATALOG.link});

for (const tab of ['suggestions', 'corrections'] as const) {
  captureScreen(tab, {
    ...CATALOG,
    steps: ({page, t}) =>
      page.getByRole('tab', {name: t(`catalog.tabs.${tab}`)}).click(),
    request: `/moderation/books/${tab}`,
    treatments: ['empty', 'longest-text', 'large-text'],
  });
}

for (const name of ['selection', 'rejection']) {
  captureScreen(name, {
    ...CATALOG,
    steps: async ({page, t}) => {
      await page
        .getByRole('tab', {name: t('catalog.tabs.suggestions')})
        .click();
      await page.getByRole('checkbox').first().click();
      const buttonName = t(
        name === 'selection'
          ? 'common.selectAll'
          : 'catalog.suggestions.rejectSelected',
      );
      await page.getByRole('button', {name: buttonName}).click();
    },
  });
}

captureScreen('new-book', {...CATALOG, link: EDITOR_LINK});

captureScreen('editor', {
  ...CATALOG,
  link: async ({findId}) =>
    `${EDITOR_LINK}?bookId=${await findId('/moderation/books/suggestions')}`,
  request: '/books/*',
  treatments: ['loading', 'not-found'],
});

for (const name of ['merge-picker', 'merge-confirmation']) {
  captureScreen(name, {
    ...CATALOG,
    link: async ({findId}) =>
      `${EDITOR_LINK}?bookId=${await findId('/books?q=9786257303927')}`,
    steps: async ({page, t}) => {
      await page.getByRole('button', {name: t('catalog.merge.action')}).click();
      const target = page.getByRole('button', {name: 'Ötüken'});
      await (name === 'merge-picker' ? target.waitFor() : target.click());
    },
  });
}

captureScreen('correction-form', {
  link: async ({findId}) =>
    `/books/${await findId('/books?q=Aylak Adam')}/correction`,
});
