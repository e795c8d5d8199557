import type {Page} from '@playwright/test';

const STEP_COUNT = 12;

type Point = {x: number; y: number};

/** Moves one touch along each of `paths` at once. Playwright's own touchscreen can only tap. */
export const dragTouches = async (
  page: Page,
  paths: {from: Point; to: Point}[],
): Promise<void> => {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({from, to}, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};
