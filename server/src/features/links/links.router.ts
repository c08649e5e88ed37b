import type { Request, Response } from 'express';
import type { ApiRouter } from '../../http/apiRouter.ts';
import { tokenSchema, type Language } from '../../http/common.schema.ts';
import type { Route } from '../routes/routes.schema.ts';
import {
  createAndroidAssetLinks,
  createAppleAppSiteAssociation,
  type AppIdentifiers,
} from './appAssociation.ts';
import { linkOperations } from './links.schema.ts';
import { renderInvalidLinkPage, renderSignInPage } from './messagePages.ts';
import { renderRoutePage } from './routePage.ts';

function negotiateLanguage(request: Request, response: Response): Language {
  response.vary('Accept-Language');
  return request.acceptsLanguages('pl', 'en') === 'pl' ? 'pl' : 'en';
}

export function registerLinkRoutes(
  api: ApiRouter,
  findSharedRoute: (shareToken: string) => Promise<Route | null>,
  appIdentifiers: AppIdentifiers,
): void {
  // Mail scanners follow links, so the token is only passed on to the app.
  api.handle(linkOperations.getSignInPage, ({ query, request, response }) => {
    const language = negotiateLanguage(request, response);
    const token = tokenSchema.safeParse(query.token).data;
    if (token) response.send(renderSignInPage(language, token));
    else response.status(404).send(renderInvalidLinkPage(language, 'invalidSignInBody'));
  });

  api.handle(linkOperations.getSharedRoutePage, async ({ params, request, response }) => {
    const language = negotiateLanguage(request, response);
    const token = tokenSchema.safeParse(params.token).data;
    const route = token && (await findSharedRoute(token));
    if (route) response.send(renderRoutePage(language, route, params.token));
    else response.status(404).send(renderInvalidLinkPage(language, 'invalidRouteBody'));
  });

  api.handle(linkOperations.getAppleAppSiteAssociation, ({ response }) => {
    response.json(createAppleAppSiteAssociation(appIdentifiers));
  });

  api.handle(linkOperations.getAndroidAssetLinks, ({ response }) => {
    response.json(createAndroidAssetLinks(appIdentifiers));
  });
}
