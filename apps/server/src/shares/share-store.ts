import { BYTES_PER_MB, MS_PER_DAY } from '@tornado/model/units';
import { sql, type Kysely } from 'kysely';

import type { ServerContext } from '../context.ts';
import { getDatabaseCreationTimeMs } from '../database/migrations.ts';
import { ApiError } from '../http/api-error.ts';
import { MediaDirectory } from './media-directory.ts';

/** For this long, a late or retried upload cannot bring a deleted share back. */
const TOMBSTONE_LIFETIME_MS = 30 * MS_PER_DAY;

export interface Share {
  id: string;
  installKey: string;
  title: string;
  siteId: string;
  sweepTime: Date;
  hasVideo: boolean;
  sizeBytes: number;
}

type ShareTables = { shares: Share; deletedShares: { id: string; expiresAt: Date } };
type StoreContext = Pick<ServerContext, 'database' | 'settings' | 'clock'>;

export class ShareStore {
  readonly media: MediaDirectory;
  readonly #database: Kysely<ShareTables>;
  readonly #context: StoreContext;

  constructor(context: StoreContext) {
    this.media = new MediaDirectory(context.settings.SHARE_MEDIA_DIRECTORY);
    this.#database = context.database.$extendTables<ShareTables>();
    this.#context = context;
  }

  findShare(shareId: string, database = this.#database): Promise<Share | undefined> {
    return database.selectFrom('shares').selectAll().where('id', '=', shareId).executeTakeFirst();
  }

  /** Publishes the files in `uploadPath`. A repeat by the same install changes nothing. */
  addShare(share: Share, uploadPath: string): Promise<void> {
    return this.#runExclusively(async (transaction) => {
      const existingShare = await this.findShare(share.id, transaction);
      if (existingShare) return assertOwnership(existingShare, share.installKey);

      const tombstone = await transaction
        .selectFrom('deletedShares')
        .select('id')
        .where('id', '=', share.id)
        .executeTakeFirst();
      if (tombstone)
        throw new ApiError(410, {
          code: 'share-deleted',
          message: `Share ${share.id} was deleted`,
        });

      await transaction.insertInto('shares').values(share).execute();
      await this.#assertWithinQuotas(transaction, share.installKey);
      await this.media.publishUpload(uploadPath, share.id);
    });
  }

  /** Returns whether the share existed. The operator passes no `installKey`. */
  async deleteShare(shareId: string, installKey?: string): Promise<boolean> {
    const expiresAt = new Date(this.#context.clock.getTimeMs() + TOMBSTONE_LIFETIME_MS);
    const hasExisted = await this.#runExclusively(async (transaction) => {
      const share = await this.findShare(shareId, transaction);
      if (share && installKey !== undefined) assertOwnership(share, installKey);
      await transaction.deleteFrom('shares').where('id', '=', shareId).execute();
      await transaction
        .insertInto('deletedShares')
        .values({ id: shareId, expiresAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return share !== undefined;
    });
    await this.media.deleteShareFiles(shareId);
    return hasExisted;
  }

  async deleteExpiredData(): Promise<void> {
    const time = new Date(this.#context.clock.getTimeMs());
    await this.#database.deleteFrom('deletedShares').where('expiresAt', '<', time).execute();
    const excessIds = this.#database
      .selectFrom('deletedShares')
      .select('id')
      .orderBy('expiresAt', 'desc')
      .offset(this.#context.settings.MAX_DELETED_SHARE_IDS);
    await this.#database.deleteFrom('deletedShares').where('id', 'in', excessIds).execute();
    const rows = await this.#database.selectFrom('shares').select('id').execute();
    await this.media.deleteOrphans(
      new Set(rows.map(({ id }) => id)),
      await getDatabaseCreationTimeMs(this.#context.database),
    );
  }

  /** Serialises writers across processes, so that concurrent uploads cannot exceed a quota. */
  #runExclusively<Result>(operation: (transaction: Kysely<ShareTables>) => Promise<Result>) {
    return this.#database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('shares'))`.execute(transaction);
      return operation(transaction);
    });
  }

  async #assertWithinQuotas(transaction: Kysely<ShareTables>, installKey: string): Promise<void> {
    const { SHARE_TOTAL_MB, SHARE_MB_PER_INSTALL, SHARE_COUNT_PER_INSTALL } =
      this.#context.settings;
    const usage = await transaction
      .selectFrom('shares')
      .select(({ fn }) => [
        fn.sum('sizeBytes').as('totalBytes'),
        fn.sum('sizeBytes').filterWhere('installKey', '=', installKey).as('installBytes'),
        fn.countAll().filterWhere('installKey', '=', installKey).as('installCount'),
      ])
      .executeTakeFirstOrThrow();

    if (
      Number(usage.installCount) > SHARE_COUNT_PER_INSTALL ||
      Number(usage.installBytes) > SHARE_MB_PER_INSTALL * BYTES_PER_MB
    ) {
      const message = `An install may keep ${SHARE_COUNT_PER_INSTALL} shares and ${SHARE_MB_PER_INSTALL} MB`;
      throw new ApiError(409, { code: 'share-limit', message });
    }
    if (Number(usage.totalBytes) > SHARE_TOTAL_MB * BYTES_PER_MB) {
      throw new ApiError(507, {
        code: 'storage-full',
        message: 'Share storage has reached SHARE_TOTAL_MB',
      });
    }
  }
}

function assertOwnership(share: Share, installKey: string): void {
  if (share.installKey !== installKey) {
    throw new ApiError(403, {
      code: 'not-owner',
      message: `Share ${share.id} belongs to another install`,
    });
  }
}
