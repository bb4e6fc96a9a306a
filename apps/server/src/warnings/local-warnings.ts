import { buildWarningVersions } from '@tornado/formats/alerts/lifecycle';
import type { AlertWithText } from '@tornado/formats/alerts/nws-alerts';
import type { Warning } from '@tornado/model/warning';

import type { FeedSnapshot } from '../feeds/feed.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';
import { shortenMessageId } from './alert-store.ts';
import { getCountyArea } from './county-areas.ts';
import { fetchActiveAlerts } from './nws-client.ts';
import {
  createWarningState,
  fetchAlertHistory,
  HISTORY_DURATION_MS,
  type WarningState,
} from './warning-feeds.ts';

/** The warnings that one process polls into its own memory during one database outage. */
export class LocalWarnings {
  snapshot: FeedSnapshot<WarningState> = {
    value: undefined,
    lastSuccessTimeMs: null,
    hasError: false,
  };
  readonly #context: ProviderContext;
  readonly #storedVersions: Warning[];
  readonly #onUpdate: () => void;
  readonly #alertsByMessageId = new Map<string, AlertWithText>();
  #historyTimeMs: number | null = null;

  /** `storedVersions` are the last ones that this process read from the database. */
  constructor(context: ProviderContext, storedVersions: Warning[], onUpdate: () => void) {
    this.#context = context;
    this.#storedVersions = storedVersions;
    this.#onUpdate = onUpdate;
  }

  /** The distinct texts of `messageIds`, or undefined unless every one is known. */
  findTexts(messageIds: string[]): string[] | undefined {
    const texts = messageIds.map((id) => this.#alertsByMessageId.get(id)?.text);
    return texts.every((text) => text !== undefined) ? [...new Set(texts)] : undefined;
  }

  /** Publishes new warnings before it requests the history, which is slower. Never rejects. */
  async pollProvider(): Promise<void> {
    const { clock, logger } = this.#context;
    const startTimeMs = clock.getTimeMs();
    try {
      const activeAlerts = await fetchActiveAlerts(this.#context);
      this.#saveAlerts(activeAlerts);
      this.#updateSnapshot(activeAlerts, startTimeMs);
      this.#onUpdate();

      this.#saveAlerts(await fetchAlertHistory(this.#context, this.#historyTimeMs));
      this.#historyTimeMs = startTimeMs;
      this.#updateSnapshot(activeAlerts, startTimeMs);
    } catch (error) {
      logger.warn({ err: error }, 'Local warning poll failed');
      this.snapshot = {
        ...this.snapshot,
        hasError: this.snapshot.lastSuccessTimeMs !== startTimeMs,
      };
    }
    this.#onUpdate();
  }

  #saveAlerts(alerts: AlertWithText[]): void {
    for (const alert of alerts) {
      const messageId = shortenMessageId(alert.messageId);
      this.#alertsByMessageId.set(messageId, { ...alert, messageId });
    }
  }

  #updateSnapshot(activeAlerts: AlertWithText[], lastSuccessTimeMs: number): void {
    const nowMs = this.#context.clock.getTimeMs();
    this.#deleteWarningsExpiredBefore(nowMs - HISTORY_DURATION_MS);
    const alerts = [...this.#alertsByMessageId.values()];
    const polledIds = new Set(alerts.map(({ warningId }) => warningId));
    const isPdsByWatchId = Object.fromEntries(
      this.#storedVersions.map(({ id, isPds }) => [id, isPds ?? undefined]),
    );
    const versions = [
      ...this.#storedVersions.filter(({ id }) => !polledIds.has(id)),
      ...buildWarningVersions(alerts, { getZoneArea: getCountyArea, isPdsByWatchId }),
    ];
    const value = createWarningState(versions, activeAlerts, nowMs);
    this.snapshot = { value, lastSuccessTimeMs, hasError: false };
  }

  /** Deletes whole warnings only: without its cancellation, a warning would come back. */
  #deleteWarningsExpiredBefore(timeMs: number): void {
    const alerts = [...this.#alertsByMessageId.values()];
    const keptIds = new Set(
      alerts.filter(({ expiryTimeMs }) => expiryTimeMs >= timeMs).map(({ warningId }) => warningId),
    );
    for (const { messageId, warningId } of alerts) {
      if (!keptIds.has(warningId)) this.#alertsByMessageId.delete(messageId);
    }
  }
}
