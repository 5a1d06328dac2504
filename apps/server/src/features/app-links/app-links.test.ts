import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test';
import { parseConfig } from '../../config';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const createFingerprint = (byte) => Array(32).fill(byte).join(':');

async function startServer(settings) {
  const server = await startTestServer({ settings: { PROCESS_ROLE: 'api', ...settings } });
  onTestFinished(server.stop);
  return server;
}

test('associates invite links with the configured apps', async () => {
  const { url } = await startServer({
    APP_IDENTIFIER: 'org.example.stories',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${createFingerprint('0A')}, ${createFingerprint('bc')}`,
  });

  const appleResponse = await fetch(url + APPLE_PATH);
  expect(appleResponse.headers.get('content-type')).toContain('application/json');
  expect((await appleResponse.json()).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.stories'], components: [{ '/': '/join/*' }] },
  ]);
  const [statement] = await (await fetch(url + ANDROID_PATH)).json();
  expect(statement.target).toEqual({
    namespace: 'android_app',
    package_name: 'org.example.stories',
    sha256_cert_fingerprints: [createFingerprint('0A'), createFingerprint('BC')],
  });
});

test('serves no association without the settings', async () => {
  const { url } = await startServer({});

  expect(await (await fetch(url + APPLE_PATH)).text()).not.toContain('applinks');
  expect((await fetch(url + ANDROID_PATH)).status).toBe(404);
});

test('names a fingerprint that is not SHA-256', () => {
  expect(() => parseConfig({ ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB' })).toThrow(
    /ANDROID_CERTIFICATE_FINGERPRINTS.*SHA-256/,
  );
});
