import { expect, type Page } from '@playwright/test';

/**
 * Records each frame that the 3D view draws. Reading a pixel waits for the GPU, so a duration runs
 * from the start of the animation callback until the picture is complete.
 */
const FRAME_RECORDER_SCRIPT = `
  window.stormFrames = [];
  const { texImage3D, viewport } = WebGL2RenderingContext.prototype;
  const requestFrame = window.requestAnimationFrame;
  let viewportWidths = [];
  WebGL2RenderingContext.prototype.texImage3D = function (...parameters) {
    window.stormGl = this;
    return texImage3D.apply(this, parameters);
  };
  WebGL2RenderingContext.prototype.viewport = function (...parameters) {
    if (this === window.stormGl) viewportWidths.push(parameters[2]);
    return viewport.apply(this, parameters);
  };
  window.requestAnimationFrame = (callback) => requestFrame((timeMs) => {
    const startMs = performance.now();
    viewportWidths = [];
    callback(timeMs);
    if (viewportWidths.length === 0) return;
    stormGl.readPixels(0, 0, 1, 1, stormGl.RGBA, stormGl.UNSIGNED_BYTE, new Uint8Array(4));
    const [marchWidth, screenWidth] = viewportWidths;
    stormFrames.push({ durationMs: performance.now() - startMs, isStill: marchWidth === screenWidth });
  });
`;

interface RecordedFrame {
  durationMs: number;
  /** Marched at full resolution. */
  isStill: boolean;
}

/** Locators and actions of the 3D view. Call it before the page loads. */
export async function getStorm3dPage(page: Page) {
  await page.addInitScript(`{${FRAME_RECORDER_SCRIPT}}`);
  const storm = {
    button: page.getByRole('button', { name: '3D', exact: true }),
    listFrames: () => page.evaluate<RecordedFrame[]>('stormFrames'),

    async waitForStillFrame() {
      await expect
        .poll(async () => (await storm.listFrames()).at(-1)?.isStill, { timeout: 30_000 })
        .toBe(true);
    },
    async openView() {
      const fullGridResponse = page.waitForResponse(/grids\/REF\/full/, { timeout: 60_000 });
      await storm.button.click();
      await (await fullGridResponse).finished();
      await page.getByTestId('road-attribution').filter({ hasText: /./ }).waitFor();
      await storm.waitForStillFrame();
    },
    /** Counts the frames drawn during the display's next 30 refreshes. */
    countIdleFrames: () =>
      page.evaluate<number>(`(async () => {
        const startCount = stormFrames.length;
        for (let count = 0; count < 30; count++) await new Promise(requestAnimationFrame);
        return stormFrames.length - startCount;
      })()`),
  };
  return storm;
}
