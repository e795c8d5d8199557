import path from 'node:path';
import type {FileChooser, Locator} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../dev/scripts/paths';

export const SAMPLE_PHOTO_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/branding/logo.png',
);

/** Presses `button`, which opens the photo picker, and chooses `files` in it. */
export const pickPhotos = async (
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0] = SAMPLE_PHOTO_PATH,
): Promise<void> => {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
};
