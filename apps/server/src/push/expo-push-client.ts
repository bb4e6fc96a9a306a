// The SDK's own client has a fixed address and no timeout, so only its types and limits are used.
import type { ExpoPushMessage } from 'expo-server-sdk';
import { FetchError, ofetch, type $Fetch } from 'ofetch';
import PQueue from 'p-queue';
import { z } from 'zod';

import type { Settings } from '../settings.ts';

/** At 100 messages each, this is Expo's limit of 600 messages a second. */
export const MAX_REQUESTS_PER_SECOND = 6;

const failureSchema = z.object({
  status: z.literal('error'),
  details: z.object({ error: z.string().optional() }).optional(),
});
const ticketSchema = z.union([
  z.object({ status: z.literal('ok'), id: z.string() }),
  failureSchema,
]);
const receiptSchema = z.union([z.object({ status: z.literal('ok') }), failureSchema]);
const receiptsResponseSchema = z.object({ data: z.record(z.string(), receiptSchema) });

const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  /** The request's tokens, by Expo project. */
  details: z.record(z.string(), z.array(z.string())),
});
const mixedProjectsResponseSchema = z.object({
  errors: z.tuple([mixedProjectsErrorSchema], z.unknown()),
});

export type PushMessage = ExpoPushMessage & { to: string };
export type PushTicket = z.infer<typeof ticketSchema>;
type PushReceipt = z.infer<typeof receiptSchema>;

/** Null for success. */
export function getPushErrorCode(result: PushTicket | PushReceipt): string | null {
  return result.status === 'ok' ? null : (result.details?.error ?? 'Unknown');
}

export const DEAD_TOKEN_ERROR_CODE = 'DeviceNotRegistered';
/** The request reached Expo, which has no idempotency key, so sending it again could repeat it. */
export const UNCONFIRMED_ERROR_CODE = 'Unconfirmed';

export class ExpoPushClient {
  readonly #fetch: $Fetch;
  readonly #requestSlots = new PQueue({
    intervalCap: MAX_REQUESTS_PER_SECOND,
    interval: 1000,
    strict: true,
  });

  constructor({ EXPO_PUSH_URL, EXPO_ACCESS_TOKEN, UPSTREAM_IDLE_TIMEOUT_MS }: Settings) {
    this.#fetch = ofetch.create({
      baseURL: `${EXPO_PUSH_URL}/--/api/v2/push`,
      method: 'POST',
      headers: EXPO_ACCESS_TOKEN ? { authorization: `Bearer ${EXPO_ACCESS_TOKEN}` } : {},
      // ofetch's own timeout does not cover the response body.
      onRequest: ({ options }) => {
        options.signal = AbortSignal.timeout(UPSTREAM_IDLE_TIMEOUT_MS);
      },
    });
  }

  /** Resolves when the rate limit allows one more call of `sendMessages`. */
  waitForRequestSlot(): Promise<void> {
    return this.#requestSlots.add(() => undefined);
  }

  /**
   * Sends at most 100 messages, each to a different token, and returns the tickets by token. It
   * never rejects: a failed request gives an error ticket for each of its messages.
   */
  async sendMessages(messages: PushMessage[]): Promise<Map<string, PushTicket>> {
    try {
      const response = await this.#fetch<unknown>('/send', { body: messages });
      const { data } = z
        .object({ data: z.array(ticketSchema).length(messages.length) })
        .parse(response);
      return new Map(messages.map(({ to }, index) => [to, data[index]!]));
    } catch (error) {
      const response = error instanceof FetchError ? error.response : undefined;
      const groups = groupByProject(messages, response?._data);
      if (groups.length > 1) {
        const ticketMaps = await Promise.all(
          groups.map((group) => this.waitForRequestSlot().then(() => this.sendMessages(group))),
        );
        return new Map(ticketMaps.flatMap((tickets) => [...tickets]));
      }
      const details = { error: getRequestErrorCode(error) };
      return new Map(messages.map(({ to }) => [to, { status: 'error', details }]));
    }
  }

  /** A receipt that is not ready yet is absent from the result. */
  async getReceipts(ticketIds: string[]): Promise<Partial<Record<string, PushReceipt>>> {
    const response = await this.#fetch<unknown>('/getReceipts', { body: { ids: ticketIds } });
    return receiptsResponseSchema.parse(response).data;
  }
}

/** Node's own 10-second connection timeout comes before ours, and gives a different error. */
function getRequestErrorCode(error: unknown): string {
  // A maintenance page, for example.
  if (error instanceof z.ZodError) return 'InvalidResponse';
  // ofetch wraps every failure except one while it reads the response body.
  if (!(error instanceof FetchError)) return UNCONFIRMED_ERROR_CODE;
  if (error.response) return `HTTP ${error.response.status}`;
  const isTimeout = error.cause instanceof Error && error.cause.name === 'TimeoutError';
  return isTimeout ? UNCONFIRMED_ERROR_CODE : 'ConnectionFailed';
}

/** One token of another Expo project fails its whole request, and the response says which. */
function groupByProject(messages: PushMessage[], errorBody: unknown): PushMessage[][] {
  const tokensByProject = mixedProjectsResponseSchema.safeParse(errorBody).data?.errors[0].details;
  const tokenLists = Object.values(tokensByProject ?? {});
  return [
    ...Map.groupBy(messages, ({ to }) => tokenLists.find((tokens) => tokens.includes(to))).values(),
  ];
}
