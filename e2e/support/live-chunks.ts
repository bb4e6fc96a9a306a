import type { Page } from '@playwright/test';
import type { startBackend } from '@tornado/dev/backend';
import { findSite } from '@tornado/model/sites';

export const LIVE_SITE = findSite('KTLX')!;

/** Adds the first chunks of a simulated volume to the bucket, without publishing any. */
export async function addSimulatedChunks(
  { weather }: Awaited<ReturnType<typeof startBackend>>,
  options: { startTimeMs: number; chunkCount: number; volumeNumber?: number },
) {
  const bodies = await Promise.all(
    Array.from({ length: options.chunkCount }, (_, chunkIndex) =>
      weather.simulator.readChunk(LIVE_SITE, options.startTimeMs, chunkIndex),
    ),
  );
  return weather.chunks.addChunkSet({ ...options, siteId: LIVE_SITE.id, bodies });
}

/** The middle of the map, which no control covers. */
export async function captureMapCenter(page: Page): Promise<string> {
  const screenshot = await page.screenshot({ clip: { x: 95, y: 240, width: 200, height: 200 } });
  return screenshot.toString('base64');
}
