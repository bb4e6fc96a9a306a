import { getProductKey } from '@tornado/model/product';
import type { MomentView } from '@tornado/model/saved-moment';

import type { FeatureSchema } from '../../services/database';

/**
 * Files are blobs in the same database as their rows, so one transaction saves or deletes both.
 * They have their own tables, so that a list reads none of them.
 */
export const LIBRARY_SCHEMA: FeatureSchema = {
  feature: 'library',
  migrations: [
    `CREATE TABLE moments (
       id TEXT PRIMARY KEY,
       title TEXT NOT NULL,
       note TEXT NOT NULL,
       view_json TEXT NOT NULL,
       created_at_ms REAL NOT NULL,
       sweep_key TEXT NOT NULL
     );
     CREATE TABLE moment_files (
       moment_id TEXT PRIMARY KEY,
       thumbnail_uri TEXT NOT NULL,
       bundle BLOB NOT NULL
     );
     CREATE TABLE shares (
       id TEXT PRIMARY KEY,
       moment_id TEXT,
       sweep_key TEXT NOT NULL,
       kind TEXT NOT NULL,
       title TEXT NOT NULL,
       remote_url TEXT,
       is_deleted INTEGER NOT NULL DEFAULT 0,
       created_at_ms REAL NOT NULL
     );
     CREATE TABLE share_files (
       share_id TEXT PRIMARY KEY,
       bundle BLOB NOT NULL,
       image BLOB NOT NULL,
       video BLOB
     );`,
  ],
};

/** A share belongs to a moment with the same key, whichever of the two was made first. */
export function getSweepKey({ siteId, frameTimeMs, product, tiltDeg, mode }: MomentView): string {
  return [siteId, frameTimeMs, getProductKey(product), tiltDeg, mode].join('/');
}

/** The prefix of every query that reads these tables. */
export const LIBRARY_QUERY_KEY = ['library'];
