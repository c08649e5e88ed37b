import { expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from './config.ts';

function parseProductionConfig(overrides = {}) {
  return parseConfig(productionConfigSchema, {
    DATABASE_URL: 'postgres://database.example.test/podrodze',
    PUBLIC_BASE_URL: 'https://api.example.test',
    TRUSTED_PROXIES: 'loopback',
    SMTP_URL: 'smtps://mail.example.test',
    MAIL_FROM: 'sign-in@example.test',
    MEDIA_DIR: 'media',
    MAP_ARCHIVE_PATH: 'poland.pmtiles',
    ...overrides,
  });
}

it.each([
  [{ PORT: '' }, { PORT: 4000 }],
  [
    { PUBLIC_BASE_URL: 'https://api.example.test/' },
    { PUBLIC_BASE_URL: 'https://api.example.test' },
  ],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }, { TRUSTED_PROXIES: ['10.0.0.0/8', '::1'] }],
])('reads %j as %j', (overrides, expectedConfig) => {
  expect(parseProductionConfig(overrides)).toMatchObject(expectedConfig);
});

it.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL is required'],
  [{ PORT: 'https' }, 'PORT must be a port number'],
  [{ PUBLIC_BASE_URL: 'http://api.example.test' }, 'PUBLIC_BASE_URL must be a URL such as https'],
  [{ SMTP_URL: 'mail.example.test' }, 'SMTP_URL must be a URL'],
  [{ TRUSTED_PROXIES: '' }, 'HTTPS is required'],
  [{ TRUSTED_PROXIES: '1' }, 'must be an IP address'],
  [{ TLS_CERT_PATH: 'cert.pem' }, 'TLS_CERT_PATH, TLS_KEY_PATH must be set together'],
  [{ APPLE_TEAM_ID: 'TEAM123456' }, 'APPLE_PRIVATE_KEY_PATH must be set together'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => parseProductionConfig(overrides)).toThrow(expectedMessage);
});

it('names every missing variable at once', () => {
  expect(() => parseConfig(productionConfigSchema, {})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MEDIA_DIR/,
  );
});
