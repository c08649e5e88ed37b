import { createTestServices } from '../createTestServices';
import { createPage } from '../mockApi';
import { renderApp } from '../renderApp';

/** Renders a screen with `routeId` set, once the phone has stored `route`. */
export async function renderRouteScreen(screenName, route, { replies = {}, ...options } = {}) {
  const app = await createTestServices({
    ...options,
    replies: { 'GET /routes': createPage([route]), ...replies },
  });
  await app.services.routeService.refreshRoutes();
  return renderApp(screenName, { app, params: { routeId: route.id } });
}
