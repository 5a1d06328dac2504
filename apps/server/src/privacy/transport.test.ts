import { API_PREFIX } from '@storytelling/domain';
import { expect, test, vi } from 'vitest';
import { startServerWithRoutes } from '../../test/privacy/routes';
import { createMailer } from '../adapters/mailer';
import { isLoopbackUrl } from '../loopback';
import { listProductionProblems } from '../production-settings';

vi.mock('../loopback', { spy: true });

const { server, routes, sendRequest } = await startServerWithRoutes({
  settings: { PROCESS_ROLE: 'api' },
});

test('every response, refusals included, has the security headers and allows no other origin', async () => {
  const requests = [
    ...routes.map(({ method, url }) => [method, url]),
    ...['/join/CODE', '/missing.js', '/%', `${API_PREFIX}/%`, `${API_PREFIX}/missing`].map(
      (path) => ['GET', path],
    ),
    ['OPTIONS', `${API_PREFIX}/account`],
  ];
  for (const [method, path] of requests) {
    const { headers } = await sendRequest(method, {
      path,
      headers: { origin: 'https://other.example.test' },
    });
    expect(headers, `${method} ${path}`).toMatchObject({
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
    expect(Object.keys(headers).join(), `${method} ${path}`).not.toMatch(/access-control|cookie/);
  }
});

test.each(['/', '/join/CODE'])(
  "the page at %s runs only the app's own scripts and contacts only its server",
  async (path) => {
    const { status, headers } = await sendRequest('GET', { path });
    expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "connect-src 'self' blob:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
      ]),
    );
  },
);

test.each(['', '?requireTLS=false'])(
  'a remote SMTP server without TLS gets no mail (options: "%s")',
  async (options) => {
    // The mailer takes the test's own inbox, which offers no STARTTLS, for a remote server.
    vi.mocked(isLoopbackUrl).mockReturnValueOnce(false);
    const mailer = createMailer({
      ...server.settings,
      SMTP_URL: server.settings.SMTP_URL + options,
    });
    await expect(
      mailer.sendMail({ to: 'elena@example.test', subject: 'Code', text: '123456' }),
    ).rejects.toMatchObject({ code: 'ETLS' });
    expect(server.mails).toEqual([]);
  },
);

test.each([
  ['smtp://localhost:25', true],
  ['smtp://127.0.0.1', true],
  ['smtp://[::1]', true],
  ['smtp://localhost.example.test', false],
  ['smtp://127.0.0.1.example.test', false],
  ['smtp://localhost@mail.example.test', false],
])('isLoopbackUrl(%s) is %s', (url, expected) => {
  expect(isLoopbackUrl(url)).toBe(expected);
});

test('production refuses a map style without TLS', async () => {
  expect(await listProductionProblems({ MAP_STYLE_URL: 'http://maps.example.test/style' })).toEqual(
    [expect.stringContaining('MAP_STYLE_URL')],
  );
});
