import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  sessionSchema,
} from '@tornado/model/account-api';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';
import PQueue from 'p-queue';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { BusyError } from '../http/busy-error.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';
import { createCodeMailer } from './code-mailer.ts';
import { registerLegalRoutes } from './legal-routes.ts';
import { SessionStore } from './session-store.ts';
import { createSignInCode, redeemSignInCode, saveSignInCode } from './sign-in-codes.ts';

/** The limits per network are high because a carrier puts many phones behind one address. */
const LIMITS = {
  sessionsPerNetwork: { name: 'sessions-per-network', maxCount: 20_000, windowMs: MS_PER_HOUR },
  codesPerNetwork: { name: 'codes-per-network', maxCount: 200, windowMs: MS_PER_HOUR },
  attemptsPerNetwork: { name: 'attempts-per-network', maxCount: 400, windowMs: MS_PER_HOUR },
  hourlyCodesPerRequester: { name: 'hourly-codes', maxCount: 5, windowMs: MS_PER_HOUR },
  dailyCodesPerRequester: { name: 'daily-codes', maxCount: 10, windowMs: MS_PER_DAY },
  /** Bounds guessing from many networks. One network alone cannot exhaust it. */
  codesPerEmail: { name: 'codes-per-email', maxCount: 50, windowMs: MS_PER_DAY },
} satisfies Record<string, RateLimit>;

/** Every launch asks for a session. These leave most database connections to radar and warnings. */
const MAX_CONCURRENT_SESSION_REQUESTS = 4;
const MAX_WAITING_SESSION_REQUESTS = 2000;

export function registerAccountRoutes(app: App, context: ServerContext): void {
  const { access, rateLimiter, settings } = context;
  const sessions = new SessionStore(context);
  const sendCode = createCodeMailer(settings);
  const response = { 200: sessionSchema };
  const sessionRequests = new PQueue({ concurrency: MAX_CONCURRENT_SESSION_REQUESTS });

  function queueSessionRequest<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (sessionRequests.size >= MAX_WAITING_SESSION_REQUESTS) throw new BusyError();
    return sessionRequests.add(operation);
  }

  registerLegalRoutes(app);

  app.post(
    '/auth/anonymous',
    { schema: { summary: 'Start a session for a new user with no email address', response } },
    (request) => {
      const network = getClientNetwork(request);
      return queueSessionRequest(async () => {
        await rateLimiter.countRequest(LIMITS.sessionsPerNetwork, network);
        return sessions.createAnonymousSession();
      });
    },
  );

  // This route never reads the users table, so its reply cannot reveal who has an account.
  app.post(
    '/auth/otp/request',
    { schema: { summary: 'Email a sign-in code', body: codeRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      const network = getClientNetwork(request);
      const requester = `${network} ${email}`;
      await rateLimiter.countRequest(LIMITS.codesPerNetwork, network);
      await rateLimiter.countRequest(LIMITS.hourlyCodesPerRequester, requester);
      await rateLimiter.countRequest(LIMITS.dailyCodesPerRequester, requester);
      // Counted last, so that refused requests do not use up the owner's codes.
      await rateLimiter.countRequest(LIMITS.codesPerEmail, email);

      const code = createSignInCode();
      try {
        await sendCode(email, code);
      } catch (error) {
        // Retries during a mail outage must not lock the user out after it. The code is not saved,
        // so they allow no further guesses.
        await rateLimiter.refundRequest(LIMITS.hourlyCodesPerRequester, requester);
        await rateLimiter.refundRequest(LIMITS.dailyCodesPerRequester, requester);
        await rateLimiter.refundRequest(LIMITS.codesPerEmail, email);
        throw error;
      }
      await saveSignInCode(context, email, code);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/otp/verify',
    { schema: { summary: 'Sign in with a code', body: codeVerificationSchema, response } },
    async (request) => {
      const { email, code, refreshToken } = request.body;
      await rateLimiter.countRequest(LIMITS.attemptsPerNetwork, getClientNetwork(request));
      if (!(await redeemSignInCode(context, email, code))) {
        throw new ApiError(400, { code: 'invalid-code', message: 'The code is wrong or expired' });
      }
      return sessions.signIn(email, refreshToken);
    },
  );

  app.post(
    '/auth/token/refresh',
    { schema: { summary: 'Rotate a refresh token', body: refreshRequestSchema, response } },
    async (request) => {
      const session = await queueSessionRequest(() =>
        sessions.refreshSession(request.body.refreshToken),
      );
      if (session) return session;
      throw new ApiError(401, { code: 'invalid-refresh-token', message: 'The session has ended' });
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End a session', body: refreshRequestSchema } },
    async (request, reply) => {
      await sessions.deleteSession(request.body.refreshToken);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the user and end all of their sessions' } },
    async (request, reply) => {
      await sessions.deleteAccount(await access.requireSession(request));
      return reply.code(204).send();
    },
  );
}
