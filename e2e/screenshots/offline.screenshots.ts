import type {Page} from '@playwright/test';

import type {Client} from '../../src/services/api/generated/client';
import {getCurrentUser} from '../../src/services/api/generated/sdk.gen';
import {getStorageKey} from '../../src/stores/createPersistedStore';
import {captureScreen} from './support/captureScreen';
import {lengthenText} from './support/longestText';

const createdAt = new Date().toISOString();

const refusedItems = [
  {
    id: 'refused-post',
    type: 'post',
    createdAt,
    fields: {
      kind: 'thought',
      text: 'Vapurda son otuz sayfayı bitirdim, iskeleyi kaçırıyordum. Perşembe konuşacak çok şey var.',
    },
    photos: [],
    error: {status: 403, code: 'forbidden', message: 'Forbidden'},
  },
  {
    id: 'refused-shelf-change',
    type: 'shelf',
    createdAt,
    book: {id: 'aylak-adam', title: 'Aylak Adam', authors: ['Yusuf Atılgan']},
    changes: {shelf: 'read', rating: 4.5},
    error: {status: 404, code: 'not_found', message: 'Not found'},
  },
];

const storedOutbox = {version: 1, state: {items: refusedItems}};

const storeOutbox =
  (json: string) =>
  async ({page, client}: {page: Page; client: Client}) => {
    const {data: user} = await getCurrentUser({client});
    await page.addInitScript(
      ({key, value}) => localStorage.setItem(key, value),
      {key: getStorageKey('outbox', user.id), value: json},
    );
  };

const storeRefusedItems = storeOutbox(JSON.stringify(storedOutbox));

captureScreen('outbox-empty', {link: '/outbox'});

captureScreen('outbox-refused', {
  link: '/outbox',
  prepare: storeRefusedItems,
  treatments: ['large-text'],
});

captureScreen('outbox-longest-text', {
  link: '/outbox',
  prepare: storeOutbox(JSON.stringify(storedOutbox, lengthenText)),
});

captureScreen('outbox-offline', {
  link: '/outbox',
  prepare: storeRefusedItems,
  steps: async ({page, t}) => {
    const retryButton = page
      .getByRole('button', {name: t('common.retry')})
      .last();
    await retryButton.waitFor();
    await page.context().setOffline(true);
    await retryButton.click();
  },
});
