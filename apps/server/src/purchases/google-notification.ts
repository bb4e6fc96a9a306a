import { z } from 'zod';

export const pushMessageSchema = z.object({ message: z.object({ data: z.base64() }) });

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

/** Returns undefined for a message that names no purchase, such as a test notification. */
export function findPurchaseToken({
  message,
}: z.infer<typeof pushMessageSchema>): string | undefined {
  try {
    const { subscriptionNotification, voidedPurchaseNotification } = notificationSchema.parse(
      JSON.parse(Buffer.from(message.data, 'base64').toString()),
    );
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
  } catch {
    return undefined;
  }
}
