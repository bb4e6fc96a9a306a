// The SDK's own client has a fixed address and no timeout, so only its types and limits are used.
import type { ExpoPushMessage } from 'expo-server-sdk';
import { ofetch } from 'ofetch';
import PQueue from 'p-queue';
import { z } from 'zod';

import type { ProviderSettings } from '../settings.ts';
import { connectRequest, type ConnectedRequest } from './connect-request.ts';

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
const ticketsResponseSchema = z.object({ data: z.array(ticketSchema) });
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
type TicketsByToken = Map<string, PushTicket>;
type PushReceipt = z.infer<typeof receiptSchema>;

/** Null for success. */
export function getPushErrorCode(result: PushTicket | PushReceipt): string | null {
  return result.status === 'ok' ? null : (result.details?.error ?? 'Unknown');
}

export const DEAD_TOKEN_ERROR_CODE = 'DeviceNotRegistered';
/** The request reached Expo, which has no idempotency key, so sending it again could repeat it. */
export const UNCONFIRMED_ERROR_CODE = 'Unconfirmed';
const CONNECTION_ERROR_CODE = 'ConnectionFailed';

export class ExpoPushClient {
  readonly #baseUrl: string;
  readonly #headers: Record<string, string>;
  readonly #timeoutMs: number;
  readonly #requestSlots = new PQueue({
    intervalCap: MAX_REQUESTS_PER_SECOND,
    interval: 1000,
    strict: true,
  });
  readonly #writeQueue = new PQueue({ concurrency: 1 });

  constructor({ EXPO_PUSH_URL, EXPO_ACCESS_TOKEN, UPSTREAM_IDLE_TIMEOUT_MS }: ProviderSettings) {
    this.#baseUrl = `${EXPO_PUSH_URL}/--/api/v2/push`;
    this.#headers = { 'content-type': 'application/json', accept: 'application/json' };
    if (EXPO_ACCESS_TOKEN) this.#headers.authorization = `Bearer ${EXPO_ACCESS_TOKEN}`;
    this.#timeoutMs = UPSTREAM_IDLE_TIMEOUT_MS;
  }

  /**
   * Sends the messages that `claimMessages` returns: at most 100, each to a different token.
   * Resolves to their tickets by token, which are error tickets if the request fails. Rejects if
   * the connection or the claim fails, and then nothing has been sent.
   *
   * A crash loses what is claimed and not yet written. So the claim follows the rate limit and the
   * handshake, and only one request at a time is between its claim and its write.
   */
  async sendMessages(claimMessages: () => Promise<PushMessage[]>): Promise<TicketsByToken> {
    await this.#requestSlots.add(() => undefined);
    using request = await connectRequest(new URL(`${this.#baseUrl}/send`), this.#createOptions());

    const messages = await this.#writeQueue.add(async () => {
      const claimedMessages = await claimMessages();
      if (claimedMessages.length > 0) await request.writeBody(JSON.stringify(claimedMessages));
      return claimedMessages;
    });
    return messages.length > 0 ? await this.#readTickets(request, messages) : new Map();
  }

  /** A receipt that is not ready yet is absent from the result. */
  async getReceipts(ticketIds: string[]): Promise<Partial<Record<string, PushReceipt>>> {
    const response = await ofetch<unknown>(`${this.#baseUrl}/getReceipts`, {
      ...this.#createOptions(),
      method: 'POST',
      body: { ids: ticketIds },
    });
    return receiptsResponseSchema.parse(response).data;
  }

  #createOptions() {
    return { headers: this.#headers, signal: AbortSignal.timeout(this.#timeoutMs) };
  }

  async #readTickets(request: ConnectedRequest, messages: PushMessage[]): Promise<TicketsByToken> {
    const response = await request.readResponse().catch(() => undefined);
    if (!response) {
      const errorCode = request.isWritten ? UNCONFIRMED_ERROR_CODE : CONNECTION_ERROR_CODE;
      return createErrorTickets(messages, errorCode);
    }

    const json = parseJson(response.body);
    const tickets = ticketsResponseSchema.safeParse(json).data?.data;
    if (tickets?.length === messages.length) {
      return new Map(messages.map(({ to }, index) => [to, tickets[index]!]));
    }

    const groups = groupByProject(messages, json);
    if (groups.length === 1) return createErrorTickets(messages, `HTTP ${response.status}`);
    const ticketMaps = await Promise.all(groups.map((group) => this.#resendMessages(group)));
    return new Map(ticketMaps.flatMap((ticketMap) => [...ticketMap]));
  }

  #resendMessages(messages: PushMessage[]): Promise<TicketsByToken> {
    return this.sendMessages(() => Promise.resolve(messages)).catch(() =>
      createErrorTickets(messages, CONNECTION_ERROR_CODE),
    );
  }
}

function createErrorTickets(messages: PushMessage[], errorCode: string): TicketsByToken {
  return new Map(
    messages.map(({ to }) => [to, { status: 'error', details: { error: errorCode } }]),
  );
}

/** Undefined for a body that is not JSON, such as a maintenance page. */
function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** One token of another Expo project fails its whole request, and the response says which. */
function groupByProject(messages: PushMessage[], errorBody: unknown): PushMessage[][] {
  const tokensByProject = mixedProjectsResponseSchema.safeParse(errorBody).data?.errors[0].details;
  const tokenLists = Object.values(tokensByProject ?? {});
  return [
    ...Map.groupBy(messages, ({ to }) => tokenLists.find((tokens) => tokens.includes(to))).values(),
  ];
}
