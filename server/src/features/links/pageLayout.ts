import { readFileSync } from 'node:fs';
import type { Language } from '../../http/common.schema.ts';
import { DARK_COLORS, LIGHT_COLORS, SANS_FONTS } from '../../theme.ts';
import { html, type Html } from './html.ts';
import { PAGE_TEXTS } from './pageTexts.ts';

interface PageFields {
  language: Language;
  title: string;
  /** Shown under the title in a messenger's link preview. */
  summary: string;
  /** Defaults to the app's sign-in artwork. */
  illustration?: Html;
  content: Html;
}

function readAsset(fileName: string): Html {
  return { markup: readFileSync(new URL(`assets/${fileName}`, import.meta.url), 'utf8') };
}

function declareColors(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const LOGO = readAsset('logo-mark.svg');
const ARTWORK = readAsset('sign-in.svg');
const STYLE: Html = {
  markup: `<style>
:root { color-scheme: light dark; --fonts: ${SANS_FONTS}; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
${readAsset('page.css').markup}</style>`,
};

/** `path` is the page's own, which the app's linking configuration also knows. */
export function renderOpenAppButton(language: Language, path: string): Html {
  return html`<a class="button" href="podrodze:/${path}">${PAGE_TEXTS[language].openApp}</a>`;
}

/** Renders a self-contained document, with no script and no further request. */
export function renderPage(fields: PageFields): string {
  const { language, title, summary, illustration = ARTWORK, content } = fields;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta property="og:site_name" content="Po Drodze" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${summary}" />
        <title>${title} · Po Drodze</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO.markup)}" />
        ${STYLE}
      </head>
      <body>
        <main>
          ${illustration}
          <div class="sheet">
            <header class="brand">
              ${LOGO}
              <div><strong>Po Drodze</strong><small>${PAGE_TEXTS[language].tagline}</small></div>
            </header>
            ${content}
          </div>
        </main>
      </body>
    </html>`.markup;
}
