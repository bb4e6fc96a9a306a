import { MS_PER_DAY, MS_PER_MINUTE } from '@tornado/model/units';
import { Expo } from 'expo-server-sdk';

import { DEAD_TOKEN_ERROR_CODE, getPushErrorCode } from './expo-push-client.ts';
import type { PushContext } from './push-dispatcher.ts';

/** Expo advises asking after 15 minutes, and keeps receipts for a day. */
const RECEIPT_DELAY_MS = 15 * MS_PER_MINUTE;
const RECEIPT_LIFETIME_MS = MS_PER_DAY;
const CHUNK_SIZE = Expo.pushNotificationReceiptChunkSizeLimit;

/** Deletes the subscriptions whose tokens Apple or Google rejected, and logs other failures. */
export async function checkPushReceipts(context: PushContext): Promise<void> {
  const { client, clock, logger, deliveries, subscriptions } = context;
  const tickets = await deliveries.listTicketsSentBefore(clock.getTimeMs() - RECEIPT_DELAY_MS);

  for (const chunk of Map.groupBy(tickets, (_, index) => Math.floor(index / CHUNK_SIZE)).values()) {
    const receipts = await client.getReceipts(chunk.map(({ ticketId }) => ticketId));
    const ticketsByErrorCode = Map.groupBy(chunk, ({ ticketId }) => {
      const receipt = receipts[ticketId];
      return receipt && getPushErrorCode(receipt);
    });

    for (const [errorCode, failures] of ticketsByErrorCode) {
      if (errorCode === DEAD_TOKEN_ERROR_CODE) {
        await subscriptions.deleteByTokens(failures.map(({ pushToken }) => pushToken));
      } else if (errorCode) {
        logger.error({ errorCode, failureCount: failures.length }, 'Push receipts report failures');
      }
    }
    await deliveries.clearTickets(Object.keys(receipts));
  }
}

export async function deleteOldDeliveries({
  warningFeed,
  deliveries,
  clock,
}: PushContext): Promise<void> {
  const { value } = await warningFeed.getSnapshot();
  await deliveries.deleteDeliveriesSentBefore(
    clock.getTimeMs() - RECEIPT_LIFETIME_MS,
    value?.unendedVersions.map(({ id }) => id) ?? [],
  );
}
