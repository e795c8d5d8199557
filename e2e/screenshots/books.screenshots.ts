import type {Page} from '@playwright/test';

import {captureScreen} from './support/captureScreen';

const linkToBook =
  (query: string) =>
  async ({findId}: {findId: (path: string) => Promise<string>}) =>
    `/books/${await findId(`/books?q=${query}`)}`;

const scrollToHeading = (page: Page, name: string) =>
  page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView({block: 'center'}));

captureScreen('library', {
  link: '/library',
  request: '/book-collections',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});

captureScreen('search', {
  link: '/library',
  steps: async ({page, t}) => {
    await page.getByRole('searchbox').fill('dostoyevsky');
    await page.getByText(t('books.editionCount', {count: 4})).waitFor();
  },
  treatments: ['longest-text', 'large-text'],
});

captureScreen('search-request', {
  link: '/library',
  steps: async ({page, t}) => {
    await page.getByText(t('books.collections.popular')).waitFor();
    await page.getByRole('searchbox').fill('pamuk');
    await page
      .getByText(t('books.collections.popular'))
      .waitFor({state: 'hidden'});
  },
  request: '/books',
  treatments: ['loading', 'error', 'offline'],
});

captureScreen('search-own-pending', {
  user: 'barisoz',
  link: '/library',
  steps: async ({page, t}) => {
    await page.getByRole('searchbox').fill('cemile');
    await page.getByText(t('books.fromShelf'), {exact: true}).waitFor();
  },
});

captureScreen('search-empty', {
  link: '/library',
  steps: async ({page, t}) => {
    await page.getByRole('searchbox').fill('Gölgesizler');
    await page.getByText(t('books.search.emptyTitle')).waitFor();
  },
});

captureScreen('collection', {
  link: '/collections/top_rated',
  request: '/book-collections',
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

captureScreen('contributor', {
  link: '/contributor?name=Orhan Pamuk&role=author',
  request: '/contributor-works',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});

captureScreen('detail', {
  link: linkToBook('Kürk Mantolu Madonna'),
  request: '/books/*',
  treatments: [
    'loading',
    'error',
    'not-found',
    'offline',
    'suspended',
    'longest-text',
    'large-text',
  ],
});

captureScreen('detail-unshelved', {user: 'new', link: linkToBook('Hamlet')});

captureScreen('detail-reading', {link: linkToBook('Tutunamayanlar')});

captureScreen('detail-pending', {link: linkToBook('9786257303927')});

captureScreen('detail-note', {
  link: linkToBook('Kürk Mantolu Madonna'),
  steps: ({page, t}) => scrollToHeading(page, t('books.detail.facts')),
  treatments: ['large-text'],
});

captureScreen('detail-editions', {
  link: linkToBook('Suç ve Ceza Beyhan'),
  steps: ({page, t}) => scrollToHeading(page, t('books.editions.title')),
  treatments: ['longest-text', 'large-text'],
});

captureScreen('detail-reviews', {
  link: linkToBook('Suç ve Ceza Beyhan'),
  steps: async ({page, t}) => {
    await page.getByText(t('books.editions.title')).waitFor();
    await scrollToHeading(page, t('books.reviews.title'));
  },
});

captureScreen('shelf-sheet', {
  link: linkToBook('Kürk Mantolu Madonna'),
  steps: ({page, t}) =>
    page
      .getByRole('button', {name: t('shelf.names.read'), exact: true})
      .click(),
  treatments: ['longest-text', 'large-text'],
});

captureScreen('note-sheet', {
  link: linkToBook('Kürk Mantolu Madonna'),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('shelf.note.title')}).click(),
  treatments: ['large-text'],
});

captureScreen('switch-edition', {
  link: linkToBook('Suç ve Ceza Beyhan'),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('books.editions.switch')}).click(),
});

captureScreen('moderator-menu', {
  user: 'nurarslan',
  link: linkToBook('Suç ve Ceza Beyhan'),
  steps: ({page, t}) =>
    page
      .getByRole('button', {name: t('common.moreOptions')})
      .first()
      .click(),
});

captureScreen('suggestion', {
  link: '/book-suggestion?title=Gölgesizler',
  treatments: ['offline', 'suspended', 'large-text'],
});

captureScreen('suggestion-invalid', {
  link: '/book-suggestion?isbn=9780000000001',
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('books.suggestion.submit')}).click(),
});

captureScreen('scanner', {
  link: '/barcode-scanner',
  prepare: ({page}) => page.context().grantPermissions(['camera']),
  steps: ({page}) => page.getByTestId('barcode-input').waitFor(),
  treatments: ['large-text'],
});

captureScreen('scanner-other-barcode', {
  link: '/barcode-scanner',
  prepare: ({page}) => page.context().grantPermissions(['camera']),
  steps: async ({page}) => {
    await page.getByTestId('barcode-input').fill('4006381333931');
    await page.keyboard.press('Enter');
  },
});

captureScreen('scanner-permission-denied', {
  link: '/barcode-scanner',
  steps: ({page, t}) => page.getByText(t('books.scanner.permission')).waitFor(),
});
