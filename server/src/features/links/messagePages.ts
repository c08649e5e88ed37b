import type { Language } from '../../http/common.schema.ts';
import { html } from './html.ts';
import { renderOpenAppButton, renderPage } from './pageLayout.ts';
import { PAGE_TEXTS } from './pageTexts.ts';

export function renderSignInPage(language: Language, token: string): string {
  const { signInTitle, signInBody, signInNote } = PAGE_TEXTS[language];
  const content = html`
    <h1>${signInTitle}</h1>
    <p>${signInBody}</p>
    ${renderOpenAppButton(language, `/links/sign-in?token=${token}`)}
    <small>${signInNote}</small>
  `;
  return renderPage({ language, title: signInTitle, summary: signInBody, content });
}

export function renderInvalidLinkPage(
  language: Language,
  textKey: 'invalidSignInBody' | 'invalidRouteBody',
): string {
  const { invalidLinkTitle: title, [textKey]: summary } = PAGE_TEXTS[language];
  const content = html`
    <h1>${title}</h1>
    <p>${summary}</p>
  `;
  return renderPage({ language, title, summary, content });
}
