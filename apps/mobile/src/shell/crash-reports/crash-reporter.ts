import { API_PREFIX, crashReportsApi, type CrashReport } from '@storytelling/domain';
import type { PlatformServices } from '../../platform';
import { buildCrashReport } from './build-crash-report';
import { subscribeToUncaughtErrors } from './uncaught-errors';

const MAX_REPORTS_PER_LAUNCH = 20;

/** Receives reports only, never the error itself. */
export interface CrashReporter {
  sendReport: (report: CrashReport) => Promise<unknown>;
}

/** Sends reports to the app's own server, without a session, if the build enables them. */
export function createConfiguredCrashReporter({
  serverUrl,
  fetch,
}: Pick<PlatformServices, 'serverUrl' | 'fetch'>): CrashReporter | undefined {
  if (process.env.EXPO_PUBLIC_CRASH_REPORTS !== 'true') return undefined;
  const { method, path } = crashReportsApi.sendCrashReport;
  return {
    sendReport: (report) =>
      fetch(`${serverUrl}${API_PREFIX}${path}`, {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(report),
      }),
  };
}

/** Passes uncaught errors and those of `reportError` to `crashReporter`, each distinct one once. */
export function attachCrashReporter<
  Services extends Pick<PlatformServices, 'reportError'> & { crashReporter?: CrashReporter },
>(services: Services): Services {
  const { crashReporter, reportError } = services;
  if (!crashReporter) return services;
  const sentReports = new Set<string>();
  const reportCrash = (error: unknown) => {
    const report = buildCrashReport(error);
    const reportKey = JSON.stringify(report);
    if (sentReports.has(reportKey) || sentReports.size >= MAX_REPORTS_PER_LAUNCH) return;
    sentReports.add(reportKey);
    crashReporter.sendReport(report).catch(reportError);
  };
  subscribeToUncaughtErrors(reportCrash);
  return {
    ...services,
    reportError: (error: unknown) => {
      reportError(error);
      reportCrash(error);
    },
  };
}
