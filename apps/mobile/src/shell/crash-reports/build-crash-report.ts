import { crashReportSchema, MAX_CRASH_REPORT_FRAMES, type CrashReport } from '@storytelling/domain';
import { Platform } from 'react-native';
import { APP_VERSION } from '../app-version';

/** The last path segment of a frame's location, in V8, Hermes, JavaScriptCore and SpiderMonkey. */
const FRAME_PATTERN = /[/\s(@]([^/\s(@]+:\d+:\d+)\)?$/;

function listFrames({ stack = '', message }: Error): string[] {
  const frameSchema = crashReportSchema.shape.frames.element;
  // Some engines start the stack with the message, and a line of it can look like a frame.
  return stack
    .replace(`: ${message}`, '')
    .split('\n')
    .flatMap((line) => frameSchema.safeParse(FRAME_PATTERN.exec(line)?.[1]).data ?? [])
    .slice(0, MAX_CRASH_REPORT_FRAMES);
}

/** Keeps the type of `error` and its positions in the bundles, and drops everything else. */
export function buildCrashReport(error: unknown): CrashReport {
  const { errorType, platform } = crashReportSchema.shape;
  const isError = error instanceof Error;
  return {
    errorType: errorType.safeParse(isError && error.name).data ?? 'UnknownError',
    frames: isError ? listFrames(error) : [],
    appVersion: APP_VERSION,
    platform: platform.parse(Platform.OS),
  };
}
