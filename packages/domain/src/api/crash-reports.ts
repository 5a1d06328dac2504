import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const MAX_CRASH_REPORT_FRAMES = 30;

/** No field takes free text, so a report cannot hold a message, a URL or a route parameter. */
export const crashReportSchema = z.strictObject({
  errorType: z.string().regex(/^[A-Za-z]{0,40}(Error|Exception)$/),
  /** Positions in the app's bundles, innermost first, as `fileName:line:column`. */
  frames: z
    .array(z.string().regex(/^[\w.-]{1,120}\.(js|bundle|jsbundle|hbc):\d{1,9}:\d{1,9}$/))
    .max(MAX_CRASH_REPORT_FRAMES),
  appVersion: z.string().regex(/^\d[\w.+-]{0,30}$/),
  platform: z.enum(['ios', 'android', 'web']),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

export const crashReportsApi = {
  sendCrashReport: defineEndpoint({
    method: 'POST',
    path: '/crash-reports',
    summary: "Write an app's unexpected error, without its message, to the server's log",
    access: 'public',
    body: crashReportSchema,
  }),
};
