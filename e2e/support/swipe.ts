import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 10;
const FRAME_MS = 16;
/** Releasing a moving finger starts a fling, and Chromium drops a tap that ends one. */
const RELEASE_DELAY_MS = 150;
const DIRECTIONS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

/** The direction in which the finger moves. */
export type SwipeDirection = keyof typeof DIRECTIONS;

/** Drags a finger through the centre of `target`, across 70% of its size. */
export async function swipeAcross(
  page: Page,
  direction: SwipeDirection,
  target: Locator = page.locator('body'),
): Promise<void> {
  const { x, y, width, height } = (await target.boundingBox())!;
  const vector = DIRECTIONS[direction];
  const session = await page.context().newCDPSession(page);
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const offset = 0.7 * (moveIndex / MOVE_COUNT - 0.5);
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width * (0.5 + vector.x * offset),
          y: y + height * (0.5 + vector.y * offset),
        },
      ],
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
