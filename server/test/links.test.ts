import { describe, expect, it } from 'vitest';
import { createRoute, publishPlace } from './support/catalogFixtures.ts';
import { useTestServer } from './support/testServer.ts';

const appIdentifiers = {
  appleTeamId: 'TEAM123456',
  appleBundleId: 'test.example.podrodze',
  androidPackageName: 'test.example.podrodze',
  androidCertFingerprints: ['AA:BB'],
};
const server = useTestServer(() => ({ appIdentifiers }));

async function createSharedRoute(routeFields = {}, stopFields = {}) {
  const owner = await server.createUser();
  const curator = await server.createCurator();
  const stops = await Promise.all(
    [1, 2].map(() => publishPlace(curator, { ...stopFields, isDuplicateConfirmed: true })),
  );
  const route = await createRoute(owner, stops, routeFields);
  const { body } = await owner.post(`/routes/${route.id}/share`).expect(200);
  return { owner, route, pagePath: new URL(body.url).pathname };
}

async function getPage(path, expectedStatus = 200, language = 'en') {
  const response = await server.guest
    .get(path)
    .set('Accept-Language', language)
    .expect(expectedStatus)
    .expect('Content-Type', /html/);
  return response.text;
}

describe('sign-in page', () => {
  it('passes the token to the app', async () => {
    expect(await getPage('/links/sign-in?token=a-b_c')).toContain(
      'href="podrodze://links/sign-in?token=a-b_c"',
    );
  });

  it.each(['', '?token=', '?token=%22%3E%3Cscript%3E'])(
    'explains the broken link "%s"',
    async (query) => {
      expect(await getPage(`/links/sign-in${query}`, 404)).toContain('This link does not work');
    },
  );

  it.each([
    ['pl-PL,en;q=0.5', 'pl'],
    ['en-GB,pl;q=0.5', 'en'],
    ['de', 'en'],
  ])('answers Accept-Language: %s in %s', async (header, expectedLanguage) => {
    expect(await getPage('/links/sign-in?token=abc', 200, header)).toContain(
      `<html lang="${expectedLanguage}">`,
    );
  });

  it('keeps its address out of caches and Referer headers', async () => {
    await server.guest
      .get('/links/sign-in?token=abc')
      .expect('Cache-Control', 'no-store')
      .expect('Referrer-Policy', 'no-referrer');
  });
});

describe('shared route page', () => {
  it('shows the route and its stops', async () => {
    const { pagePath } = await createSharedRoute(
      { name: 'Niedziela nad Wisłą' },
      { name: 'Skałka' },
    );

    expect(await getPage(pagePath)).toMatch(/<h1>Niedziela nad Wisłą<\/h1>.*Skałka/s);
  });

  it('opens the same link in the app', async () => {
    const { pagePath } = await createSharedRoute();

    expect(await getPage(pagePath)).toContain(`href="podrodze:/${pagePath}"`);
  });

  it("uses the route's translation into the reader's language", async () => {
    const { pagePath } = await createSharedRoute({
      language: 'pl',
      translations: { en: { name: 'Sunday ride' } },
    });

    expect(await getPage(pagePath)).toContain('<h1>Sunday ride</h1>');
  });

  it('never shows the owner', async () => {
    const { owner, pagePath } = await createSharedRoute();

    expect(await getPage(pagePath)).not.toMatch(
      new RegExp(`${owner.profile.id}|${owner.profile.displayName}`),
    );
  });

  it('keeps HTML in names and descriptions as text', async () => {
    const name = '"><img src=x onerror=alert(1)>';
    const { pagePath } = await createSharedRoute({ name, description: name }, { name });

    const page = await getPage(pagePath);

    expect(page).toContain('<h1>&quot;&gt;&lt;img src=x onerror=alert(1)&gt;</h1>');
    expect(page).not.toContain('<img');
  });

  it('draws stops that share one position', async () => {
    const { pagePath } = await createSharedRoute({}, { lat: 50, lon: 20 });

    expect(await getPage(pagePath)).toContain('<circle cx="195" cy="124"');
  });

  it('says so once the link is revoked', async () => {
    const { owner, route, pagePath } = await createSharedRoute();

    await owner.delete(`/routes/${route.id}/share`).expect(204);

    expect(await getPage(pagePath, 404)).toContain('no longer shared');
  });
});

describe('/.well-known', () => {
  it('associates /links with the iOS app', async () => {
    const details = [
      { appIDs: ['TEAM123456.test.example.podrodze'], components: [{ '/': '/links/*' }] },
    ];

    await server.guest
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /json/)
      .expect(200, { applinks: { details } });
  });

  it('associates the host with the Android app', async () => {
    await server.guest.get('/.well-known/assetlinks.json').expect(200, [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'test.example.podrodze',
          sha256_cert_fingerprints: ['AA:BB'],
        },
      },
    ]);
  });
});
