import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tornado/model/account-api';
import { createTransport } from 'nodemailer';

import { ApiError } from '../http/api-error.ts';
import type { Settings } from '../settings.ts';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function createCodeMailer({ SMTP_URL, MAIL_FROM }: Settings) {
  const transport = createTransport({
    url: SMTP_URL,
    // Codes and the SMTP password must not cross a network in clear text.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(SMTP_URL).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async function sendCode(email: string, code: string): Promise<void> {
    try {
      await transport.sendMail({
        from: { name: 'Tornado Radar', address: MAIL_FROM },
        to: email,
        subject: `${code} is your Tornado Radar code`,
        text:
          `Your Tornado Radar sign-in code is ${code}\n\n` +
          `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. ` +
          'If you did not ask for it, you can ignore this message.\n',
      });
    } catch (error) {
      // The error is not kept as a cause: it holds the recipient, which must stay out of the log.
      const message = `The mail server failed (${(error as NodeJS.ErrnoException).code})`;
      throw new ApiError(502, { code: 'mail-unavailable', message });
    }
  };
}
