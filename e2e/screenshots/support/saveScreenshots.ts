import path from 'node:path';
import {type Page, type PageScreenshotOptions, test} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../../dev/scripts/paths';

const THEMES = ['dark', 'light'] as const;

const getScreenshotPath = (theme: string): string => {
  const {project, title, titlePath} = test.info();
  const [filePath = ''] = titlePath;
  const area = path.basename(filePath, '.screenshots.ts');
  return path.join(
    ROOT_DIRECTORY,
    'screenshots',
    `${theme}-${project.name}`,
    area,
    `${title}.png`,
  );
};

/** The first frame reports a media change, and the second follows the render. */
const waitForTwoFrames = (page: Page): Promise<unknown> =>
  page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );

/** Saves `screenshots/THEME-PROJECT/AREA/TEST_TITLE.png` for both themes. */
export const saveScreenshots = async (
  page: Page,
  options?: PageScreenshotOptions,
): Promise<void> => {
  for (const theme of THEMES) {
    await page.emulateMedia({colorScheme: theme});
    await waitForTwoFrames(page);
    await page.screenshot({
      path: getScreenshotPath(theme),
      animations: 'disabled',
      ...options,
    });
  }
};
