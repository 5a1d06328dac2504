import { expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const warnings = [];
const server = await startServerForFile({
  settings: { PROCESS_ROLE: 'api' },
  configureApp(app) {
    app.addHook('onRequest', async (request) => {
      request.log.warn = (entry) => warnings.push(entry);
    });
  },
});
const report = {
  errorType: 'TypeError',
  frames: ['index-0a1b.js:12:345'],
  appVersion: '1.2.3',
  platform: 'web',
};

test('logs a report that is sent without a session', async () => {
  expect((await server.request('POST', '/crash-reports', report)).status).toBe(204);
  expect(warnings).toEqual([{ crashReport: report }]);
});

test.each([
  { message: 'Rosa Alvarez' },
  { errorType: 'Rosa Alvarez' },
  { frames: ['https://example.test/join/ABCD2345/index.js:1:2'] },
])('refuses the free text in %o', async (fields) => {
  const { status } = await server.request('POST', '/crash-reports', { ...report, ...fields });
  expect(status).toBe(422);
});
