// The operator's command: npm run take-down -- <share id or link>
import path from 'node:path';

import { shareIdSchema } from '@tornado/model/share-api';
import { pino } from 'pino';

import { connectDatabase } from '../database/connection.ts';
import { parseSettings, SettingsError } from '../settings.ts';
import { systemClock } from '../system-clock.ts';
import { ShareStore } from './share-store.ts';

async function takeDownShare(idOrLink: string): Promise<void> {
  const shareId = shareIdSchema.safeParse(
    path.posix.basename(URL.parse(idOrLink)?.pathname ?? idOrLink),
  ).data;
  if (!shareId) throw new RangeError('Usage: npm run take-down -- <share id or link>');

  const settings = parseSettings(process.env);
  await using database = connectDatabase(settings.DATABASE_URL, pino({ level: 'warn' }));
  const store = new ShareStore({ database, settings, clock: systemClock });
  if (!(await store.deleteShare(shareId))) throw new RangeError(`No share has id ${shareId}`);
  console.log(`Deleted share ${shareId}`);
}

try {
  await takeDownShare(process.argv[2] ?? '');
} catch (error) {
  const isExpected = error instanceof RangeError || error instanceof SettingsError;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
