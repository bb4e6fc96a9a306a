import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface MailMessage {
  recipient: string;
  text: string;
}

/** A loopback SMTP server that keeps each message and delivers none. */
export async function startMailServer(onMessage?: (message: MailMessage) => void) {
  const messages: MailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : null);
    },
    onData(stream, { envelope }, callback) {
      async function receiveMessage() {
        const { text = '' } = await PostalMime.parse(await buffer(stream));
        const message = { recipient: envelope.rcptTo.map(({ address }) => address).join(), text };
        messages.push(message);
        onMessage?.(message);
      }
      receiveMessage().then(() => callback(), callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    environment: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'sign-in@example.com' },
    messages,
    /** Returns the sign-in code in the newest message to `recipient`. */
    getLatestCode(recipient: string): string {
      const message = messages.findLast((candidate) => candidate.recipient === recipient);
      const code = message?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${recipient}`);
      return code;
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
