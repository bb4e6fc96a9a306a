import type { ServerContext } from '../context.ts';
import type { Feed, FeedSnapshot } from '../feeds/feed.ts';
import { AlertStore } from './alert-store.ts';
import { LocalWarnings } from './local-warnings.ts';
import { NWS_POLL_INTERVAL_MS, type WarningState } from './warning-feeds.ts';

const DUE_CHECK_INTERVAL_MS = 250;

type WarningSnapshot = FeedSnapshot<WarningState>;

/**
 * The warnings that this process serves: the shared feed's, or its own while it cannot read the
 * database. Pushes read only the shared feed, so an outage never repeats one.
 */
export class WarningSource {
  readonly #context: ServerContext;
  readonly #feed: Feed<WarningState>;
  readonly #store: AlertStore;
  readonly #localPollListeners: ((snapshot: WarningSnapshot) => void)[] = [];
  #localWarnings: LocalWarnings | undefined;
  #nextPollTimeMs = 0;
  #isPolling = false;

  constructor(context: ServerContext, feed: Feed<WarningState>) {
    this.#context = context;
    this.#feed = feed;
    this.#store = new AlertStore(context.database);
    context.cleanup.use(setInterval(() => void this.#pollIfDue(), DUE_CHECK_INTERVAL_MS));
  }

  async getSnapshot(): Promise<WarningSnapshot> {
    let shared: WarningSnapshot;
    try {
      shared = await this.#feed.getSnapshot();
    } catch (error) {
      if (!this.#localWarnings?.snapshot.value) throw error;
      return this.#localWarnings.snapshot;
    }

    // After an outage, the shared value is the older one until its next poll.
    const local = this.#localWarnings?.snapshot;
    if (local && (local.lastSuccessTimeMs ?? 0) > (shared.lastSuccessTimeMs ?? 0)) return local;
    if (!this.#feed.hasReadFailed) this.#localWarnings = undefined;
    return shared;
  }

  async getTexts(messageIds: string[]): Promise<string[]> {
    return this.#localWarnings?.findTexts(messageIds) ?? this.#store.getTexts(messageIds);
  }

  addLocalPollListener(listener: (snapshot: WarningSnapshot) => void): void {
    this.#localPollListeners.push(listener);
  }

  /** Polls from the first failed read until the shared feed has caught up. */
  async #pollIfDue(): Promise<void> {
    const nowMs = this.#context.clock.getTimeMs();
    const isNeeded = this.#feed.hasReadFailed || this.#localWarnings !== undefined;
    if (!isNeeded || this.#isPolling || nowMs < this.#nextPollTimeMs) return;

    this.#isPolling = true;
    this.#nextPollTimeMs = nowMs + NWS_POLL_INTERVAL_MS;
    const snapshot = await this.getSnapshot().catch(() => undefined);
    if (this.#feed.hasReadFailed) this.#localWarnings ??= this.#createLocalWarnings(snapshot);
    await this.#localWarnings?.pollProvider();
    this.#isPolling = false;
  }

  #createLocalWarnings(shared: WarningSnapshot | undefined): LocalWarnings {
    const warnings = new LocalWarnings(this.#context, shared?.value?.versions ?? [], () => {
      for (const listener of this.#localPollListeners) listener(warnings.snapshot);
    });
    return warnings;
  }
}
