import path from 'node:path';
import { z } from 'zod';
import { resolvePackagePath } from './package-paths';

const directorySchema = z.string().transform((directory) => path.resolve(directory));

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SIGNING_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: directorySchema,
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  WEB_DIRECTORY: directorySchema.prefault(resolvePackagePath('../mobile/dist')),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/** Validates all settings and names every problem at once. An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings, {
    error: ({ input }) => (input === undefined ? 'Not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(['Invalid settings:', ...lines].join('\n'));
}
