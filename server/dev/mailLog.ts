import type { Mail, Mailer } from '../src/mail/mailer.ts';

export interface MailLog extends Mailer {
  /** Oldest first. */
  readonly mails: Omit<Mail, 'html'>[];
}

/** A mailer that keeps each mail instead of sending it. */
export function createMailLog(onMail?: (mail: Mail) => void): MailLog {
  const mails: MailLog['mails'] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push({ to: mail.to, subject: mail.subject, text: mail.text });
      onMail?.(mail);
    },
  };
}
