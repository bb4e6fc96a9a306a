import { isFeedStale } from '@tornado/model/feed';
import { getEventPriority, selectActiveWarnings, type Warning } from '@tornado/model/warning';
import { Expo } from 'expo-server-sdk';

import type { ServerContext } from '../context.ts';
import type { Feed } from '../feeds/feed.ts';
import type { WarningState } from '../warnings/warning-feeds.ts';
import type { DeliveryStore, Recipient } from './delivery-store.ts';
import {
  DEAD_TOKEN_ERROR_CODE,
  getPushErrorCode,
  MAX_REQUESTS_PER_SECOND,
  UNCONFIRMED_ERROR_CODE,
  type ExpoPushClient,
} from './expo-push-client.ts';
import { createPushMessage } from './push-message.ts';
import type { SubscriptionStore } from './subscription-store.ts';

const CHUNK_SIZE = Expo.pushNotificationChunkSizeLimit;
/** One second of sending. */
const BATCH_SIZE = CHUNK_SIZE * MAX_REQUESTS_PER_SECOND;

export interface PushContext extends Pick<ServerContext, 'clock' | 'logger'> {
  warningFeed: Feed<WarningState>;
  client: ExpoPushClient;
  subscriptions: SubscriptionStore;
  deliveries: DeliveryStore;
}

/**
 * Notifies every install that is owed a notification. The warnings are read again before each batch,
 * so a large audience neither delays a newer warning nor outlasts a cancellation.
 */
export async function sendWarningPushes(context: PushContext, signal: AbortSignal): Promise<void> {
  const batchCountsByKey = new Map<string, number>();
  const finishedKeys = new Set<string>();
  const getKey = ({ id, level }: Warning) => `${id}/${level}`;
  const getBatchCount = (warning: Warning) => batchCountsByKey.get(getKey(warning)) ?? 0;
  // The rate limit is shared, so a watch must wait for a warning. Equal priorities alternate.
  const compareUrgency = (first: Warning, second: Warning) =>
    getEventPriority(second) - getEventPriority(first) ||
    getBatchCount(first) - getBatchCount(second);

  while (!signal.aborted) {
    const [warning] = (await listPushableWarnings(context))
      .filter((candidate) => !finishedKeys.has(getKey(candidate)))
      .sort(compareUrgency);
    if (!warning) return;

    batchCountsByKey.set(getKey(warning), getBatchCount(warning) + 1);
    const hasMoreRecipients = await sendBatch(context, warning);
    if (!hasMoreRecipients) finishedKeys.add(getKey(warning));
  }
}

/** A warning that the NWS no longer lists, or a stale list, may hide a cancellation. */
async function listPushableWarnings({ warningFeed, clock }: PushContext): Promise<Warning[]> {
  const { value, lastSuccessTimeMs } = await warningFeed.getSnapshot();
  const nowMs = clock.getTimeMs();
  // One failed poll must not interrupt a delivery, so only the age counts.
  if (!value || isFeedStale({ lastSuccessTimeMs, hasError: false }, nowMs)) return [];
  const confirmedIds = new Set(value.confirmedIds);
  return selectActiveWarnings(value.unendedVersions, nowMs).filter(({ id }) =>
    confirmedIds.has(id),
  );
}

/** Returns whether another batch should follow in this run. */
async function sendBatch(context: PushContext, warning: Warning): Promise<boolean> {
  const recipients = await context.deliveries.listRecipients(warning, BATCH_SIZE);
  const chunks = Map.groupBy(recipients, (_, index) => Math.floor(index / CHUNK_SIZE));
  const failures = await Promise.all(
    chunks.values().map((chunk) =>
      sendChunk(context, warning, chunk).catch((error: unknown) => {
        context.logger.error({ err: error, warningId: warning.id }, 'Push request failed');
        return chunk;
      }),
    ),
  );
  return recipients.length === BATCH_SIZE && failures.flat().length < recipients.length;
}

/** Returns the recipients whose delivery failed. The next run repeats the refused ones. */
async function sendChunk(
  { client, clock, logger, deliveries, subscriptions }: PushContext,
  warning: Warning,
  candidates: Recipient[],
): Promise<Recipient[]> {
  // Built first, so that as little as possible runs between the claim and the write.
  const messagesByRecipient = new Map(
    candidates.map((recipient) => [
      recipient,
      createPushMessage(warning, recipient, clock.getTimeMs()),
    ]),
  );
  let recipients: Recipient[] = [];
  const ticketsByToken = await client.sendMessages(async () => {
    recipients = await deliveries.claimRecipients(warning, candidates, clock.getTimeMs());
    return recipients.map((recipient) => messagesByRecipient.get(recipient)!);
  });

  const ticketIdsByInstallKey = new Map<string, string>();
  const deadTokens: string[] = [];
  const failures: (Recipient & { errorCode: string | null })[] = [];
  for (const recipient of recipients) {
    const ticket = ticketsByToken.get(recipient.pushToken)!;
    const errorCode = getPushErrorCode(ticket);
    if (ticket.status === 'ok') ticketIdsByInstallKey.set(recipient.installKey, ticket.id);
    else if (errorCode === DEAD_TOKEN_ERROR_CODE) deadTokens.push(recipient.pushToken);
    else failures.push({ ...recipient, errorCode });
  }

  const refusals = failures.filter(({ errorCode }) => errorCode !== UNCONFIRMED_ERROR_CODE);
  await deliveries.releaseClaims(warning, refusals);
  await deliveries.saveTickets(warning, ticketIdsByInstallKey);
  await subscriptions.deleteByTokens(deadTokens);
  if (failures[0]) {
    const { errorCode } = failures[0];
    logger.error(
      { warningId: warning.id, errorCode, failureCount: failures.length },
      'Push failed',
    );
  }
  return failures;
}
