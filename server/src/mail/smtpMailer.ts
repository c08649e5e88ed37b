import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

// Below the app's request timeout of 10 s, so that the user sees the cause.
const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** smtps:// connects over TLS. smtp:// requires STARTTLS, unless the relay is on loopback. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const isLoopback = LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback,
    // A local relay may offer STARTTLS, but its certificate cannot be valid for localhost.
    ignoreTLS: isLoopback,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
