import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { startTrickle } from '../weather/faults.ts';

const GREETING = '220 localhost ESMTP\r\n';

export const MAIL_FAULTS = {
  fail: (socket: Socket) => socket.end('421 Service not available\r\n'),
  reset: (socket: Socket) => socket.destroy(),
  stall: (socket: Socket) => socket.write(GREETING),
  corrupt: (socket: Socket) => socket.end('<html>Maintenance</html>\r\n'),
  trickle(socket: Socket) {
    socket.write(GREETING);
    startTrickle(socket, '250-continued\r\n');
  },
};
type MailFault = keyof typeof MAIL_FAULTS;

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
  let fault: MailFault | undefined;
  const listener = createServer((socket) => {
    if (fault) MAIL_FAULTS[fault](socket.resume().on('error', () => socket.destroy()));
    else server.server.emit('connection', socket);
  }).listen(0, '127.0.0.1');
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
    /** Applies to later connections. */
    setFault: (newFault?: MailFault) => void (fault = newFault),
    stop: () => void listener.close(),
  };
}
