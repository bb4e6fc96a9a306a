import {
  diagnosticBatchSchema,
  MAX_DIAGNOSTIC_EVENT_COUNT,
  redactErrorDetail,
  type DiagnosticBatch,
  type DiagnosticEvent,
} from '@tornado/model/diagnostics';
import { z } from 'zod';

import type { ApiClient } from './api-client';
import type { InstallIdentity } from './install';
import type { KeyValueStore, StoredValue } from './key-value-store';

export const IS_DIAGNOSTICS_ENABLED: StoredValue<boolean> = {
  key: 'is-diagnostics-enabled',
  schema: z.boolean(),
  defaultValue: true,
};

/** Stored, so that the error behind a crash is sent after the next launch. */
const QUEUED_EVENTS: StoredValue<DiagnosticEvent[]> = {
  key: 'diagnostic-events',
  schema: diagnosticBatchSchema.shape.events,
  defaultValue: [],
};

export type Diagnostics = ReturnType<typeof createDiagnostics>;

function describeError(error: unknown): string {
  const stack = error instanceof Error ? (error.stack ?? '') : '';
  // Only some engines start the stack with the message.
  return stack.startsWith(String(error)) ? stack : `${String(error)}\n${stack}`;
}

export function createDiagnostics(
  api: ApiClient,
  keyValueStore: KeyValueStore,
  install: InstallIdentity,
) {
  let isSending = false;

  /** Never rejects: a failure to record an error must not cause another. */
  async function recordEvent(event: DiagnosticEvent): Promise<void> {
    if (!keyValueStore.getValue(IS_DIAGNOSTICS_ENABLED)) return;
    const events = [...keyValueStore.getValue(QUEUED_EVENTS), event];
    await keyValueStore
      .setValue(QUEUED_EVENTS, events.slice(-MAX_DIAGNOSTIC_EVENT_COUNT))
      .catch(() => undefined);
  }

  return {
    recordScreen: (name: string) => recordEvent({ kind: 'screen', detail: name }),
    recordError: (error: unknown) =>
      recordEvent({ kind: 'error', detail: redactErrorDetail(describeError(error)) }),

    /** Opting out also discards what has not been sent. */
    async setEnabled(isEnabled: boolean): Promise<void> {
      await keyValueStore.setValue(IS_DIAGNOSTICS_ENABLED, isEnabled);
      await keyValueStore.setValue(QUEUED_EVENTS, []);
    },

    async sendEvents(build: Omit<DiagnosticBatch, 'events'>): Promise<void> {
      const events = keyValueStore.getValue(QUEUED_EVENTS);
      if (isSending || events.length === 0 || !keyValueStore.getValue(IS_DIAGNOSTICS_ENABLED))
        return;
      isSending = true;
      try {
        await api.requestJson('/diagnostics', z.void(), {
          method: 'POST',
          body: { ...build, events },
          headers: await install.getHeaders(),
          isAnonymous: true,
        });
        const unsentEvents = keyValueStore
          .getValue(QUEUED_EVENTS)
          .filter((event) => !events.includes(event));
        await keyValueStore.setValue(QUEUED_EVENTS, unsentEvents);
      } catch {
        // The events stay queued for the next attempt.
      } finally {
        isSending = false;
      }
    },
  };
}
