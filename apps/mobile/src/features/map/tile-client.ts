import { mapConfigSchema, tileJsonSchema } from '@tornado/model/map-api';
import { MS_PER_DAY } from '@tornado/model/units';
import { getTileKey, type TileAddress } from '@tornado/render/tile-address';

import { createBlobCache } from '../../services/blob-cache';
import type { Services } from '../../services/services';

const MAX_DISK_BYTES = 64 * 1024 * 1024;
const TILE_MAX_AGE_MS = 30 * MS_PER_DAY;
/** Providers put a version in the tile URL and retire old ones, so this is refetched every launch. */
const METADATA_MAX_AGE_MS = 0;

export interface TileMetadata {
  urlTemplate: string;
  maxZoom: number;
  attribution: string;
}

function parseTileJson(bytes: Uint8Array): TileMetadata {
  const tileJson = tileJsonSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  // TileJSON gives the attribution as HTML, and the map draws plain text.
  const attribution = tileJson.attribution
    .replace(/<[^<>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .trim();
  return { urlTemplate: tileJson.tiles[0], maxZoom: tileJson.maxzoom, attribution };
}

export type TileClient = ReturnType<typeof createTileClient>;

/** Fetches vector tiles through the disk cache. */
export function createTileClient(services: Pick<Services, 'api' | 'storage' | 'clock'>) {
  const { api, clock } = services;
  const cache = createBlobCache(services, 'map-tiles', MAX_DISK_BYTES);

  /** Uses an expired blob when the download fails, and stores only what `decode` accepts. */
  async function loadThroughCache<Value>(
    key: string,
    maxAgeMs: number,
    download: () => Promise<Uint8Array>,
    decode: (bytes: Uint8Array) => Value,
  ): Promise<Value> {
    const cached = await cache.getBlob(key);
    const isFresh = cached && Math.abs(clock.getTimeMs() - cached.storedAtMs) < maxAgeMs;
    if (isFresh) return decode(cached.bytes);
    try {
      const bytes = await download();
      // An empty tile is valid, but a failing host sends one too, so it is never stored.
      if (bytes.length === 0) return decode(cached?.bytes ?? bytes);
      const value = decode(bytes);
      void cache.putBlob(key, bytes);
      return value;
    } catch (error) {
      if (!cached) throw error;
      return decode(cached.bytes);
    }
  }

  // Every request is anonymous: the tile host is a third party and must never receive a token.
  return {
    /** The metadata of the previous launch, which lets cached tiles draw without the network. */
    async readCachedMetadata(): Promise<TileMetadata | undefined> {
      const cached = await cache.getBlob('tilejson');
      return cached && parseTileJson(cached.bytes);
    },

    loadMetadata(signal: AbortSignal): Promise<TileMetadata> {
      const options = { signal, isAnonymous: true };
      const download = async () => {
        const { tileJsonUrl } = await api.requestJson('/map-config', mapConfigSchema, options);
        return api.requestBytes(tileJsonUrl, options);
      };
      return loadThroughCache('tilejson', METADATA_MAX_AGE_MS, download, parseTileJson);
    },

    loadTile<Tile>(
      { urlTemplate }: TileMetadata,
      address: TileAddress,
      decode: (bytes: Uint8Array) => Tile,
      signal: AbortSignal,
    ): Promise<Tile> {
      const url = urlTemplate.replace(/\{([zxy])\}/g, (_, name: keyof TileAddress) =>
        String(address[name]),
      );
      const download = () => api.requestBytes(url, { signal, isAnonymous: true });
      return loadThroughCache(getTileKey(address), TILE_MAX_AGE_MS, download, decode);
    },
  };
}
