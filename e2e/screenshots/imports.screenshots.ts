import type {Page} from '@playwright/test';

import {buildShelfImport} from '../../dev/api/fixtures/imports';
import type {ShelfImport} from '../../src/services/api/generated/types.gen';
import {captureScreen} from './support/captureScreen';
import {suspendUploads} from './support/uploads';

const START_LINK = '/shelf-import';

const getSeededImportLink = async ({
  findId,
}: {
  findId: (listUrl: string) => Promise<string>;
}) => `${START_LINK}?importId=${await findId('/shelf-imports')}`;

const pickFile = async (page: Page, buttonName: string) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName}).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'kitaplarim.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Ad,Fiyat\nKar,10'),
  });
};

const captureState = (name: string, overrides: Partial<ShelfImport>) =>
  captureScreen(name, {
    link: `${START_LINK}?importId=sample`,
    prepare: ({page}) =>
      page.route('**/shelf-imports/sample', route =>
        route.fulfill({json: buildShelfImport({rowCount: 612, ...overrides})}),
      ),
  });

captureScreen('start', {
  link: START_LINK,
  treatments: ['offline', 'suspended', 'large-text'],
});

captureScreen('uploading', {
  user: 'new',
  link: START_LINK,
  prepare: ({page}) => page.addInitScript(suspendUploads),
  steps: ({page, t}) => pickFile(page, t('imports.file.pick')),
});

captureScreen('refused-file', {
  user: 'new',
  link: START_LINK,
  steps: ({page, t}) => pickFile(page, t('imports.file.pick')),
});

captureScreen('isbn-sheet', {
  link: START_LINK,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('imports.isbns.title')}).click(),
  treatments: ['large-text'],
});

captureState('matching', {
  state: 'matching',
  statusCounts: {
    queued: 362,
    matched: 250,
    uncertain: 0,
    new: 0,
    unreadable: 0,
  },
});
captureState('applying', {
  state: 'applying',
  outcomeCounts: {added: 500, updated: 0, unchanged: 0, skipped: 0},
});
captureState('failed', {state: 'failed'});

captureScreen('preview', {
  link: getSeededImportLink,
  request: '/shelf-imports/*',
  treatments: ['loading', 'error', 'not-found', 'longest-text', 'large-text'],
});

for (const status of ['matched', 'new', 'unreadable'] as const) {
  captureScreen(`preview-${status}`, {
    link: getSeededImportLink,
    steps: ({page, t}) =>
      page.getByRole('tab', {name: t(`imports.statuses.${status}`)}).click(),
  });
}

captureScreen('result', {
  user: 'barisoz',
  link: getSeededImportLink,
  treatments: ['longest-text', 'large-text'],
});
