import type { Page } from '@playwright/test';
import type { Point } from '@tornado/render/camera';

const FRAME_SECONDS = 1 / 60;
const MOVE_COUNT = 8;

/** Events carry their own timestamps, so that gesture speeds do not depend on the machine's load. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const sendTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[],
  ) => {
    timestamp += FRAME_SECONDS;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  };
  return {
    pressFingers: (points: Point[]) => sendTouch('touchStart', points),
    /** Moves the fingers in steps, as `progress` goes from 0 to 1. */
    async moveFingers(getPoints: (progress: number) => Point[]) {
      for (let index = 1; index <= MOVE_COUNT; index++) {
        await sendTouch('touchMove', getPoints(index / MOVE_COUNT));
      }
    },
    /** Ends a drag without a fling. */
    cancelTouch: () => sendTouch('touchCancel', []),
    liftFingers: () => sendTouch('touchEnd', []),
  };
}
