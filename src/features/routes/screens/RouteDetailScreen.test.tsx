import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { createErrorReply } from '@test/mockApi';
import { createProfile, createRoute } from '@test/records';
import { renderApp } from '@test/renderApp';
import { renderRouteScreen } from '@test/routes/renderRouteScreen';

const profile = createProfile();
const curatedRoute = createRoute();
const ownRoute = createRoute({ isCurated: false, ownerId: profile.id });
const url = 'https://example.test/links/routes/token';
const shareReplies = {
  'POST /routes/:id/share': { shareToken: 'token', url },
  'DELETE /routes/:id/share': '',
};

describe('route detail', () => {
  test('draws a straight leg dashed and explains it', async () => {
    const route = { ...curatedRoute, legs: [{ ...curatedRoute.legs[0], source: 'straight' }] };
    const { adapters } = await renderRouteScreen('RouteDetail', route);
    const dashedOverlay = adapters.MapView.getProps().overlays.find(
      ({ sourceId }) => sourceId === 'route-straight',
    );

    expect(dashedOverlay.data.features).toHaveLength(1);
    expect(screen.getByText(/Dashed parts are straight lines/)).toBeOnTheScreen();
  });

  test('an unpublished stop stays in the timeline and cannot be opened', async () => {
    const [firstStop, secondStop] = curatedRoute.stops;
    await renderRouteScreen('RouteDetail', {
      ...curatedRoute,
      stops: [firstStop, { ...secondStop, isAvailable: false }],
    });

    expect(screen.getByRole('button', { name: /No longer available/ })).toBeDisabled();
  });

  test('Copy & edit asks a guest to sign in', async () => {
    const { navigation } = await renderRouteScreen('RouteDetail', curatedRoute);
    await pressButton('Copy & edit');

    expect(navigation.getCurrentRoute().name).toBe('SignIn');
  });

  test('a user can neither delete nor withdraw a curated route', async () => {
    await renderRouteScreen('RouteDetail', curatedRoute, { profile });

    expect(screen.queryByText(/Delete route|Withdraw/)).toBeNull();
  });

  test('deletes an own route after a confirmation', async () => {
    const { services } = await renderRouteScreen('RouteDetail', ownRoute, { profile });
    await pressButton(/Delete route/);
    await fireEvent.press(screen.getByLabelText('Delete route'));
    await screen.findByText('Route deleted');

    expect(services.routeService.findRoute(ownRoute.id)).toBeUndefined();
  });

  test('passes the link to the system share sheet', async () => {
    const { adapters } = await renderRouteScreen('RouteDetail', ownRoute, {
      profile,
      replies: shareReplies,
    });
    await pressButton('Share');
    await pressButton('Send link');

    expect(adapters.fileSharer.sharedLinks).toEqual([{ title: ownRoute.name, url }]);
  });

  test('revokes the link', async () => {
    const { api } = await renderRouteScreen('RouteDetail', ownRoute, {
      profile,
      replies: shareReplies,
    });
    await pressButton('Share');
    await pressButton('Turn off this link');
    await screen.findByText('The link no longer works');

    expect(api.getRequests('DELETE /routes/:id/share')).toHaveLength(1);
  });

  test('sharing without a connection names the cause', async () => {
    await renderRouteScreen('RouteDetail', ownRoute, { profile });
    await pressButton('Share');

    expect(await screen.findByText(/reach the server/)).toBeOnTheScreen();
  });

  test('sharing with an expired session leads to Sign-in', async () => {
    const replies = { 'POST /routes/:id/share': createErrorReply(401, 'unauthenticated') };
    const { navigation } = await renderRouteScreen('RouteDetail', ownRoute, { profile, replies });
    await pressButton('Share');
    await pressButton('Sign in');

    expect(navigation.getCurrentRoute().name).toBe('SignIn');
  });

  test('a curator publishes a route with its name in both languages', async () => {
    const { api } = await renderRouteScreen('RouteDetail', ownRoute, {
      profile: { ...profile, role: 'curator' },
      replies: { 'PUT /routes/:id': { ...ownRoute, isCurated: true } },
    });
    await pressButton(/Publish as curated/);
    await fireEvent.changeText(screen.getByLabelText('Polish name'), 'Droga Królewska');
    await pressButton('Publish');
    await screen.findByText('Withdraw from Curated');

    expect(api.getRequests('PUT /routes/:id')[0].body).toMatchObject({
      isCurated: true,
      name: 'Droga Królewska',
      translations: { en: { name: 'The Royal Road' } },
    });
  });

  test('closing the publish form asks first and keeps the typed text', async () => {
    await renderRouteScreen('RouteDetail', ownRoute, { profile: { ...profile, role: 'curator' } });
    await pressButton(/Publish as curated/);
    await fireEvent.changeText(screen.getByLabelText('Polish name'), 'Droga Królewska');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Droga Królewska')).toBeOnTheScreen();
  });

  test('a missing route offers the others', async () => {
    const { navigation } = await renderApp('RouteDetail', { params: { routeId: 'missing' } });
    await pressButton('Browse routes');

    expect(navigation.getCurrentRoute().name).toBe('Routes');
  });
});

describe('shared route', () => {
  function renderLink(reply) {
    return renderApp('SharedRoute', {
      params: { shareToken: 'token' },
      replies: { 'GET /shared/:token': reply },
    });
  }

  test('shows a skeleton while it loads', async () => {
    await renderLink(() => new Promise(() => {}));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('is read-only', async () => {
    await renderLink({ ...ownRoute, ownerId: null });

    expect(await screen.findByText('Copy to my routes')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Share|Delete/ })).toBeNull();
  });

  test('a revoked link explains itself', async () => {
    await renderLink(createErrorReply(404, 'not_found'));

    expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
  });

  test('a server error offers a retry', async () => {
    await renderLink(createErrorReply(503, 'service_unavailable'));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
