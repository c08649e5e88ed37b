import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to?: string;
  text?: string;
}

/** Returns the secrets in the newest mail to `email`. */
export function readSignInSecrets(mails: ReceivedMail[], email: string) {
  const text = mails.findLast((mail) => mail.to === email)?.text ?? '';
  return { code: / (\d{6})$/m.exec(text)?.[1], token: /token=([\w-]+)/.exec(text)?.[1] };
}

/** Starts an SMTP server on loopback that decodes and keeps every mail. */
export async function startSmtpServer(options = {}) {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const mail = await PostalMime.parse(await buffer(stream));
      mails.push({ ...mail, to: mail.to?.[0]?.address });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
