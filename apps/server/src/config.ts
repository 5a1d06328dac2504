import path from 'node:path';
import { z } from 'zod';
import { listStoreSettingProblems, storeSettingsShape } from './adapters/stores/settings';
import { resolvePackagePath } from './package-paths';

const directorySchema = z.string().transform((directory) => path.resolve(directory));
const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected IP addresses or CIDR ranges'),
    ),
  );
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const portSchema = z.coerce.number().int().min(0).max(65_535);

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SIGNING_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: directorySchema,
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  JOB_HEARTBEAT_TIMEOUT_SEC: z.coerce.number().min(1).default(40),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TRANSCRIPTION_URL: httpUrlSchema.optional(),
  TRANSCRIPTION_MODEL: z.string().default('whisper-1'),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(60_000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  WEB_DIRECTORY: directorySchema.prefault(resolvePackagePath('../mobile/dist')),
  GEOCODER_URL: httpUrlSchema.optional(),
  MAP_STYLE_URL: z
    .union([z.literal('bundled'), httpUrlSchema], 'Expected a URL or "bundled"')
    .optional(),
  MAP_DARK_STYLE_URL: httpUrlSchema.optional(),
  APP_IDENTIFIER: z.string().optional(),
  APPLE_TEAM_ID: z.string().length(10).optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .trim()
        .split(/[\s,]+/),
    )
    .pipe(
      z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'Expected a SHA-256 fingerprint')),
    )
    .optional(),
  ...storeSettingsShape,
});

/** Without its companion, each of these settings would be ignored silently. */
const COMPANION_SETTINGS = [
  ['S3_ENDPOINT', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['S3_SECRET_ACCESS_KEY', 'S3_ACCESS_KEY_ID'],
] as const;

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/**
 * Validates all settings, and names every problem at once together with `otherProblems`. An empty
 * variable counts as unset.
 */
export function parseConfig(
  environment: Environment,
  otherProblems: readonly string[] = [],
): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings, {
    error: ({ input }) => (input === undefined ? 'Not set' : undefined),
  });
  const problems = [
    ...(result.error?.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`) ?? []),
    ...COMPANION_SETTINGS.filter(([name, companion]) => settings[name] && !settings[companion]).map(
      ([name, companion]) => `${companion}: Required with ${name}`,
    ),
    ...listStoreSettingProblems(settings),
    ...otherProblems,
  ];
  if (result.success && problems.length === 0) return result.data;
  throw new OperatorError(['Invalid settings:', ...problems].join('\n  '));
}
