import { useEffect, useState, type ReactElement } from 'react';
import { CURATOR_EMAIL, fetchSignInMails, type SignInMail } from '../../devMail';

const TEST_EMAILS = ['rider@example.test', CURATOR_EMAIL];
const POLL_INTERVAL_MS = 2000;

export function LoginSection({ apiUrl }: { apiUrl: string }): ReactElement {
  // Null while the server is unreachable.
  const [mails, setMails] = useState<SignInMail[] | null>([]);

  useEffect(() => {
    const intervalId = setInterval(() => {
      fetchSignInMails(apiUrl).then(setMails, () => setMails(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [apiUrl]);

  const latestCodes = new Map(mails?.map(({ email, code }) => [email, code]));
  const emails = new Set([...TEST_EMAILS, mails?.at(-1)?.email ?? CURATOR_EMAIL]);

  return (
    <section>
      <h2>Test logins</h2>
      {[...emails].map((email) => (
        <div key={email} className="simulator-row">
          <span className="simulator-selectable">{email}</span>
          {latestCodes.has(email) ? (
            <code className="simulator-selectable">{latestCodes.get(email)}</code>
          ) : (
            <small>No code sent yet</small>
          )}
        </div>
      ))}
      {!mails && <p role="alert">The server at {apiUrl} does not answer.</p>}
    </section>
  );
}
