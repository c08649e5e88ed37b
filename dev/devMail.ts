export const CURATOR_EMAIL = 'curator@example.test';

export interface SignInMail {
  email: string;
  code: string;
  /** Path and query of the sign-in link, which the preview opens as a deep link. */
  linkPath: string;
}

/** Reads the dev server's mail log, oldest first. */
export async function fetchSignInMails(apiUrl: string): Promise<SignInMail[]> {
  const response = await fetch(`${apiUrl}/dev/mail`);
  const mails = (await response.json()) as { to: string; text: string }[];
  return mails.flatMap(({ to, text }) => {
    const code = /(?<!\S)\d{6}\b/.exec(text)?.[0];
    const linkPath = /\/links\/sign-in\S+/.exec(text)?.[0];
    return code && linkPath ? [{ email: to, code, linkPath }] : [];
  });
}
