import { crashReportSchema } from '@storytelling/domain';
import { Platform } from 'react-native';
import { APP_VERSION } from '../app-version';
import { buildCrashReport } from './build-crash-report';
import { attachCrashReporter, createConfiguredCrashReporter } from './crash-reporter';

const MESSAGE = 'Rosa Alvarez wrote:\n    at rosa-diary.js:19:44';

function createError(stack) {
  return Object.assign(new TypeError(MESSAGE), { stack });
}

function createServices() {
  const services = {
    serverUrl: 'http://127.0.0.1',
    fetch: jest.fn().mockResolvedValue({}),
    reportError: jest.fn(),
  };
  return { ...services, crashReporter: createConfiguredCrashReporter(services) };
}

const defaultHandler = jest.fn();
beforeEach(() => {
  process.env.EXPO_PUBLIC_CRASH_REPORTS = 'true';
  ErrorUtils.setGlobalHandler(defaultHandler);
});

test.each([
  [
    'V8',
    `TypeError: ${MESSAGE}\n    at Object.Rosa (https://example.test/_expo/index-0a1b.js:12:345)\n    at https://example.test/answer/SECRET:1:2`,
    ['index-0a1b.js:12:345'],
  ],
  [
    'JavaScriptCore',
    'saveMemory@https://example.test/_expo/index-0a1b.js:12:345\n@https://example.test/join/ABCD2345:1:2',
    ['index-0a1b.js:12:345'],
  ],
  [
    'Hermes',
    `TypeError: ${MESSAGE}\n    at saveMemory (address at /var/containers/Rosa.app/main.jsbundle:1:678)\n    at map (native)\n    at anonymous (address at index.android.bundle:1:90)`,
    ['main.jsbundle:1:678', 'index.android.bundle:1:90'],
  ],
])(
  'a report of a %s stack holds only the type and the bundle positions',
  (_engine, stack, frames) => {
    expect(crashReportSchema.parse(buildCrashReport(createError(stack)))).toEqual({
      errorType: 'TypeError',
      frames,
      appVersion: APP_VERSION,
      platform: Platform.OS,
    });
  },
);

test.each([MESSAGE, { body: MESSAGE }, null, Object.assign(createError(''), { name: 'Rosa' })])(
  'a report holds nothing of the thrown value %#',
  (error) => {
    expect(buildCrashReport(error)).toMatchObject({ errorType: 'UnknownError', frames: [] });
  },
);

test('sends nothing unless the build enables reports', () => {
  delete process.env.EXPO_PUBLIC_CRASH_REPORTS;
  const services = createServices();
  attachCrashReporter(services).reportError(createError(''));
  expect(services.fetch).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});

test('sends a repeated error once, without a session token', () => {
  const services = createServices();
  const { reportError } = attachCrashReporter(services);
  const error = createError('saveMemory@index.js:1:2');
  reportError(error);
  reportError(error);
  expect(services.reportError).toHaveBeenCalledTimes(2);
  expect(services.fetch.mock.calls).toEqual([
    [
      'http://127.0.0.1/api/v1/crash-reports',
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(buildCrashReport(error)),
      },
    ],
  ]);
});

test('reports an uncaught error, and passes it on to the default handler', () => {
  const services = createServices();
  attachCrashReporter(services);
  const error = createError('');
  ErrorUtils.getGlobalHandler()(error, true);
  expect(services.fetch).toHaveBeenCalledTimes(1);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
