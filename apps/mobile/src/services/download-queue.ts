/** Enough to hide latency, yet few enough that a weak signal finishes each download soon. */
const MAX_CONCURRENT_DOWNLOADS = 3;

export interface Download {
  key: string;
  /** Fetches the resource and stores it. */
  run(signal: AbortSignal): Promise<void>;
}

/** Runs downloads in stages, so that a later stage takes no bandwidth from an earlier one. */
export class DownloadQueue {
  private readonly running = new Map<string, AbortController>();
  private readonly errorsByKey = new Map<string, unknown>();
  private readonly onSettled: () => void;

  /** `onSettled` is called after each success or failure, and should set the remaining stages. */
  constructor(onSettled: () => void) {
    this.onSettled = onSettled;
  }

  /**
   * Runs the head of the first stage that has downloads left, and aborts every running download
   * outside that stage. Failed downloads are skipped until `clearFailures`.
   */
  setStages(stages: Iterable<Download[]>): void {
    const stage = this.findActiveStage(stages);
    for (const [key, controller] of this.running) {
      if (stage.some((download) => download.key === key)) continue;
      this.running.delete(key);
      controller.abort();
    }
    for (const download of stage) {
      if (this.running.size >= MAX_CONCURRENT_DOWNLOADS) break;
      if (!this.running.has(download.key)) void this.runDownload(download);
    }
  }

  hasFailed(key: string): boolean {
    return this.errorsByKey.has(key);
  }

  /** The error of the most recent failure since `clearFailures`. */
  getLastError(): unknown {
    return [...this.errorsByKey.values()].at(-1);
  }

  clearFailures(): void {
    this.errorsByKey.clear();
  }

  private findActiveStage(stages: Iterable<Download[]>): Download[] {
    for (const stage of stages) {
      const pending = stage.filter((download) => !this.errorsByKey.has(download.key));
      if (pending.length > 0) return pending;
    }
    return [];
  }

  private async runDownload(download: Download): Promise<void> {
    const controller = new AbortController();
    this.running.set(download.key, controller);
    try {
      await download.run(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) this.errorsByKey.set(download.key, error);
    }
    if (controller.signal.aborted) return;
    this.running.delete(download.key);
    this.onSettled();
  }
}
