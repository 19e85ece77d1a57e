import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const environment = {
  DATABASE_URL: 'postgres://quayside:secret@db.example/quayside',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Quayside <sign-in@example.com>',
  MEDIA_DIRECTORY: '/var/lib/quayside/media',
};

it('applies safe defaults', () => {
  expect(parseConfig(environment)).toMatchObject({ TRUST_PROXY_HOPS: 0, SMTP_REQUIRE_TLS: true });
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...environment, PORT: '' }).PORT).toBe(4100);
});

it('names every missing setting at once', () => {
  expect(() => parseConfig({})).toThrow(/MEDIA_DIRECTORY.*DATABASE_URL.*SMTP_URL.*MAIL_FROM/s);
});

it.each([
  ['PORT', 'eighty'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['SMTP_URL', 'https://mail.example'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
});

it('keeps the value of an invalid setting out of the message', () => {
  const parseEnvironment = () =>
    parseConfig({ ...environment, DATABASE_URL: 'mysql://root:secret@db' });

  expect(parseEnvironment).toThrow(/^(?!.*secret).*DATABASE_URL/s);
});

it('rejects incomplete Apple settings', () => {
  const parseEnvironment = () => parseConfig({ ...environment, APPLE_BUNDLE_ID: 'app.quayside' });

  expect(parseEnvironment).toThrow(/Required with APPLE_BUNDLE_ID.*APPLE_PRIVATE_KEY/s);
});

it('reads an Apple key written on one line', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  const config = parseConfig({
    ...environment,
    APPLE_BUNDLE_ID: 'app.quayside',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
  });

  expect(config.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
});

it('splits the list of Google client ids', () => {
  const config = parseConfig({ ...environment, GOOGLE_CLIENT_IDS: ' web, ios, ' });

  expect(config.GOOGLE_CLIENT_IDS).toEqual(['web', 'ios']);
});
