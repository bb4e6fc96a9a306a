import type { RotationPass, WarningPeriod } from '@tornado/model/life-chart';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

import type { Database } from '../database/connection.ts';

type LifeChartTables = {
  lifeCharts: {
    eventId: string;
    /** Null until the warnings have been fetched. */
    warningPeriods: ColumnType<WarningPeriod[] | null, string | undefined, string>;
    /** Whether the latest run of the job failed. */
    hasError: Generated<boolean>;
  };
  /** Keyed by scan and revision, so that the tornadoes of one outbreak share their volumes. */
  lifeChartVolumes: { scanKey: string; passes: JSONColumnType<RotationPass[]> };
};

/** What the job has done so far. Unlike the cache table, nothing here is evicted. */
export class LifeChartStore {
  readonly #database;

  constructor(database: Database) {
    this.#database = database.$extendTables<LifeChartTables>();
  }

  async getEventState(eventId: string) {
    const row = await this.#database
      .selectFrom('lifeCharts')
      .select(['warningPeriods', 'hasError'])
      .where('eventId', '=', eventId)
      .executeTakeFirst();
    return row ?? { warningPeriods: null, hasError: false };
  }

  saveWarningPeriods(eventId: string, periods: WarningPeriod[]): Promise<void> {
    return this.#updateEventState(eventId, { warningPeriods: JSON.stringify(periods) });
  }

  saveErrorFlag(eventId: string, hasError: boolean): Promise<void> {
    return this.#updateEventState(eventId, { hasError });
  }

  /** Has no entry for a volume that has not been analyzed. */
  async getPassesByScanKey(scanKeys: string[]): Promise<Map<string, RotationPass[]>> {
    const rows = await this.#database
      .selectFrom('lifeChartVolumes')
      .selectAll()
      .where((where) => where('scanKey', '=', where.fn.any(where.val(scanKeys))))
      .execute();
    return new Map(rows.map(({ scanKey, passes }) => [scanKey, passes]));
  }

  async savePasses(scanKey: string, passes: RotationPass[]): Promise<void> {
    await this.#database
      .insertInto('lifeChartVolumes')
      .values({ scanKey, passes: JSON.stringify(passes) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async #updateEventState(
    eventId: string,
    changes: { warningPeriods: string } | { hasError: boolean },
  ): Promise<void> {
    await this.#database
      .insertInto('lifeCharts')
      .values({ eventId, ...changes })
      .onConflict((conflict) => conflict.column('eventId').doUpdateSet(changes))
      .execute();
  }
}
