import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tornado/model/account-api';
import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

import { ApiError } from '../http/api-error.ts';
import type { Settings } from '../settings.ts';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function createMailTransport({
  SMTP_URL,
  UPSTREAM_IDLE_TIMEOUT_MS,
}: Pick<Settings, 'SMTP_URL' | 'UPSTREAM_IDLE_TIMEOUT_MS'>) {
  return createTransport({
    url: SMTP_URL,
    // Codes and the SMTP password must not cross a network in clear text.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(SMTP_URL).hostname),
    connectionTimeout: UPSTREAM_IDLE_TIMEOUT_MS,
    greetingTimeout: UPSTREAM_IDLE_TIMEOUT_MS,
    socketTimeout: UPSTREAM_IDLE_TIMEOUT_MS,
  });
}

export function createCodeMailer(settings: Settings) {
  const { MAIL_FROM, UPSTREAM_IDLE_TIMEOUT_MS } = settings;
  const transport = createMailTransport(settings);

  return async function sendCode(email: string, code: string): Promise<void> {
    try {
      const delivery = transport.sendMail({
        from: { name: 'Tornado Radar', address: MAIL_FROM },
        to: email,
        subject: `${code} is your Tornado Radar code`,
        text:
          `Your Tornado Radar sign-in code is ${code}\n\n` +
          `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. ` +
          'If you did not ask for it, you can ignore this message.\n',
      });
      // A trickle restarts nodemailer's own timeouts.
      await pTimeout(delivery, { milliseconds: UPSTREAM_IDLE_TIMEOUT_MS });
    } catch (error) {
      // The error is not kept as a cause: it holds the recipient, which must stay out of the log.
      const { name, code: reason = name } = error as NodeJS.ErrnoException;
      const message = `The mail server failed (${reason})`;
      throw new ApiError(502, { code: 'mail-unavailable', message });
    }
  };
}
