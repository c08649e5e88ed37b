import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtpMailer.ts';
import { createEmail } from '../support/repositoryContract.ts';
import { readSignInSecrets, startSmtpServer } from '../support/signInMail.ts';
import { PUBLIC_BASE_URL, useTestServer } from '../support/testServer.ts';

const SENDER = 'Po Drodze <sign-in@example.test>';
const MAIL = { to: 'rider@example.test', subject: 'Subject', text: 'Text', html: '<p>Text</p>' };

describe('sign-in mail over SMTP', () => {
  const refusedAddresses = new Set();
  let smtp;

  beforeAll(async () => {
    smtp = await startSmtpServer({
      onRcptTo: ({ address }, _session, callback) =>
        callback(refusedAddresses.has(address) ? new Error(`<${address}> is full`) : null),
    });
    return smtp.stop;
  });
  const server = useTestServer(() => ({ mailer: createSmtpMailer(smtp.url, SENDER) }));

  const requestMail = (email, language?) =>
    server.guest.post('/auth/magic').send({ email, language });

  function createRefusedEmail() {
    const email = createEmail();
    refusedAddresses.add(email);
    return email;
  }

  it('has the same code and link in its text and HTML parts', async () => {
    const email = createEmail();
    await requestMail(email).expect(202);

    const { code, token } = readSignInSecrets(smtp.mails, email);

    expect(smtp.mails.at(-1).html).toContain(`>${code}<`);
    expect(smtp.mails.at(-1).html).toContain(
      `href="${PUBLIC_BASE_URL}/links/sign-in?token=${token}"`,
    );
  });

  it.each([
    ['pl', 'Twój kod logowania do Po Drodze', 'Zaloguj się'],
    ['en', 'Your Po Drodze sign-in code', 'Sign in'],
  ])('is written in language=%s', async (language, subject, heading) => {
    await requestMail(createEmail(), language).expect(202);

    expect(smtp.mails.at(-1)).toMatchObject({
      from: { name: 'Po Drodze', address: 'sign-in@example.test' },
      subject,
      text: expect.stringContaining(heading),
      html: expect.stringContaining(heading),
    });
  });

  it('answers mail_unavailable when the SMTP server refuses', async () => {
    const response = await requestMail(createRefusedEmail()).expect(503);

    expect(response.body.code).toBe('mail_unavailable');
  });

  it('logs a refusal without the address', async () => {
    const email = createRefusedEmail();

    await requestMail(email).expect(503);

    expect(server.logLines.at(-1)).toContain('is full');
    expect(server.logLines.join()).not.toContain(email);
  });

  it('does not count refused mails towards the hourly limit', async () => {
    const email = createRefusedEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestMail(email).expect(503)));

    refusedAddresses.delete(email);

    await requestMail(email).expect(202);
  });
});

describe('createSmtpMailer', () => {
  it('authenticates with the percent-encoded credentials in the URL', async () => {
    const logins = [];
    const smtp = await startSmtpServer({
      authOptional: false,
      onAuth({ username, password }, _session, callback) {
        logins.push({ username, password });
        callback(null, { user: username });
      },
    });
    onTestFinished(smtp.stop);

    await createSmtpMailer(smtp.url.replace('//', '//relay:p%40ss%2Fword@'), SENDER).sendMail(MAIL);

    expect(logins).toEqual([{ username: 'relay', password: 'p@ss/word' }]);
  });

  it('sends to a local relay that offers STARTTLS with a self-signed certificate', async () => {
    const smtp = await startSmtpServer({ disabledCommands: [] });
    onTestFinished(smtp.stop);

    await createSmtpMailer(smtp.url, SENDER).sendMail(MAIL);

    expect(smtp.mails).toMatchObject([{ to: MAIL.to }]);
  });

  it('sends nothing to a host other than localhost that lacks STARTTLS', async () => {
    const smtp = await startSmtpServer();
    onTestFinished(smtp.stop);
    // The IPv4-mapped form reaches the same test server, under a name that is not exempt.
    const mailer = createSmtpMailer(smtp.url.replace('127.0.0.1', '[::ffff:127.0.0.1]'), SENDER);

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
  });
});
