import escapeHtml from 'escape-html';
import type { Language } from '../../http/common.schema.ts';
import type { Mail } from '../../mail/mailer.ts';
import { LIGHT_COLORS as COLORS, MONOSPACE_FONTS, SANS_FONTS } from '../../theme.ts';

interface SignInMailFields {
  language: Language;
  code: string;
  url: string;
  lifetimeMinutes: number;
}

const TEXTS = {
  pl: {
    subject: 'Twój kod logowania do Po Drodze',
    heading: 'Zaloguj się i ruszaj',
    codeHint: 'Wpisz ten kod w aplikacji:',
    linkHint: 'Albo otwórz link na telefonie z aplikacją:',
    button: 'Zaloguj się w Po Drodze',
    formatExpiry: (minutes: number) => `Kod i link działają jeden raz, przez ${minutes} minut.`,
    footer: 'To nie Ty? Zignoruj tę wiadomość. Bez niej nikt się nie zaloguje.',
  },
  en: {
    subject: 'Your Po Drodze sign-in code',
    heading: 'Sign in and set off',
    codeHint: 'Type this code in the app:',
    linkHint: 'Or open the link on the phone with the app:',
    button: 'Sign in to Po Drodze',
    formatExpiry: (minutes: number) => `The code and the link work once, for ${minutes} minutes.`,
    footer: 'Not you? Ignore this message. Nobody can sign in without it.',
  },
};

// Mail clients need tables and inline styles. There is no image, so opening it fetches nothing.
function renderHtml({ language, code, url, lifetimeMinutes }: SignInMailFields): string {
  const texts = TEXTS[language];
  const hintStyle = `margin:0 0 12px;font-size:16px;line-height:24px;color:${COLORS.textSecondary}`;
  const noteStyle = `font-size:14px;line-height:20px;color:${COLORS.textSecondary}`;
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${texts.subject}</title></head>
<body style="margin:0;padding:24px 16px;background:${COLORS.background}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${SANS_FONTS}">
  <tr><td style="padding:20px 24px;border-radius:16px 16px 0 0;background:${COLORS.primary};color:${COLORS.onPrimary};font-size:22px;line-height:28px;font-weight:700">Po Drodze</td></tr>
  <tr><td style="padding:24px;border-radius:0 0 16px 16px;background:${COLORS.surface}">
    <h1 style="margin:0 0 16px;font-size:28px;line-height:34px;color:${COLORS.text}">${texts.heading}</h1>
    <p style="${hintStyle}">${texts.codeHint}</p>
    <p style="margin:0 0 24px;padding:16px 0;border-radius:12px;background:${COLORS.primaryContainer};color:${COLORS.primaryStrong};font:600 36px/44px ${MONOSPACE_FONTS};letter-spacing:6px;text-align:center">${code}</p>
    <p style="${hintStyle}">${texts.linkHint}</p>
    <a href="${escapeHtml(url)}" style="display:block;padding:17px 16px;border-radius:16px;background:${COLORS.primary};color:${COLORS.onPrimary};font-size:16px;line-height:22px;font-weight:600;text-align:center;text-decoration:none">${texts.button}</a>
    <p style="margin:20px 0 0;${noteStyle}">${texts.formatExpiry(lifetimeMinutes)}</p>
  </td></tr>
  <tr><td style="padding:16px 24px;${noteStyle}">${texts.footer}</td></tr>
</table>
</body>
</html>`;
}

export function renderSignInMail(fields: SignInMailFields): Omit<Mail, 'to'> {
  const texts = TEXTS[fields.language];
  const paragraphs = [
    texts.heading,
    `${texts.codeHint} ${fields.code}`,
    `${texts.linkHint}\n${fields.url}`,
    texts.formatExpiry(fields.lifetimeMinutes),
    texts.footer,
  ];
  return { subject: texts.subject, text: paragraphs.join('\n\n'), html: renderHtml(fields) };
}
