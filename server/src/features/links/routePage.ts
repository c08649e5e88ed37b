import type { Language } from '../../http/common.schema.ts';
import type { Route, RouteStop } from '../routes/routes.schema.ts';
import { html, type Html } from './html.ts';
import { renderOpenAppButton, renderPage } from './pageLayout.ts';
import { PAGE_TEXTS } from './pageTexts.ts';
import { renderRouteOutline } from './routeOutline.ts';

function renderStop(language: Language, stop: RouteStop): Html {
  const { name } = stop.translations[language] ?? stop;
  const note = stop.isAvailable ? '' : html`<small>${PAGE_TEXTS[language].unavailableStop}</small>`;
  return html`<li><span>${name}${note}</span></li>`;
}

function renderStatistic(label: string, value: string | number): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderRoutePage(language: Language, route: Route, shareToken: string): string {
  const texts = PAGE_TEXTS[language];
  const { name, description } = route.translations[language] ?? route;
  const distance = (route.distanceM / 1000).toLocaleString(language, {
    style: 'unit',
    unit: 'kilometer',
    maximumFractionDigits: 1,
  });

  return renderPage({
    language,
    title: name,
    summary: `${texts.sharedRoute} · ${texts[route.mode]} · ${distance}`,
    illustration: renderRouteOutline(language, route),
    content: html`
      <div>
        <h1>${name}</h1>
        <small><b class="mode">${texts[route.mode]}</b> · ${texts.sharedRoute}</small>
      </div>
      <dl class="statistics">
        ${renderStatistic(texts.distance, distance)}
        ${renderStatistic(texts.stops, route.stops.length)}
      </dl>
      ${renderOpenAppButton(language, `/links/routes/${shareToken}`)}
      ${description && html`<p class="description">${description}</p>`}
      <h2>${texts.stops}</h2>
      <ol class="stops">
        ${route.stops.map((stop) => renderStop(language, stop))}
      </ol>
      <small>${texts.routeNote}</small>
    `,
  });
}
