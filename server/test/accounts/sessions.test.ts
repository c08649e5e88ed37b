import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function listSessionRows(user) {
  return server.database
    .selectFrom('sessions')
    .selectAll()
    .where('profileId', '=', user.profile.id)
    .execute();
}

describe('session', () => {
  it('identifies its user', async () => {
    const user = await server.createUser();

    await user.get('/me').expect(200, user.profile);
  });

  it('is stored without its token', async () => {
    const user = await server.createUser();

    const rows = await listSessionRows(user);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(user.sessionToken);
  });

  it.each(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
    'is refused for Authorization: %s',
    async (header) => {
      const response = await server.guest.get('/me').set('Authorization', header).expect(401);

      expect(response.body.code).toBe('unauthenticated');
    },
  );

  it('expires after 180 days without use', async () => {
    const user = await server.createUser();

    server.clock.advance(180 * DAY_MS);

    await user.get('/me').expect(401);
  });

  it('is extended by use', async () => {
    const user = await server.createUser();
    server.clock.advance(179 * DAY_MS);
    await user.get('/me').expect(200);

    server.clock.advance(179 * DAY_MS);

    await user.get('/me').expect(200);
  });

  it('is removed by maintenance once expired', async () => {
    const user = await server.createUser();
    server.clock.advance(180 * DAY_MS);

    await server.runMaintenance();

    expect(await listSessionRows(user)).toEqual([]);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the session', async () => {
    const user = await server.createUser();

    await user.post('/auth/logout').expect(204);

    await user.get('/me').expect(401);
  });

  it('keeps the session of another device', async () => {
    const user = await server.createUser();
    const otherSession = await server.services.sessions.createSession(user.profile);

    await user.post('/auth/logout').expect(204);

    await server.createClient(otherSession).get('/me').expect(200);
  });
});

describe('PATCH /me', () => {
  it('changes only the fields that are sent', async () => {
    const user = await server.createUser();
    const changes = { defaultMode: 'walk', triggerRadiusM: 300 };

    await user.patch('/me').send(changes).expect(200);

    await user.get('/me').expect(200, { ...user.profile, ...changes });
  });

  it('returns to the Auto radius with null', async () => {
    const user = await server.createUser();
    await user.patch('/me').send({ triggerRadiusM: 30 }).expect(200);

    await user.patch('/me').send({ triggerRadiusM: null }).expect(200, user.profile);
  });

  it.each([29, 301, 40.5])('refuses triggerRadiusM=%d', async (triggerRadiusM) => {
    const user = await server.createUser();

    const response = await user.patch('/me').send({ triggerRadiusM }).expect(422);

    expect(response.body.details.issues).toMatchObject([{ path: 'triggerRadiusM' }]);
  });

  it('ignores role and email', async () => {
    const user = await server.createUser();

    await user
      .patch('/me')
      .send({ role: 'curator', email: 'other@example.test' })
      .expect(200, user.profile);
  });
});
