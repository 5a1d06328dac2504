import { execa } from 'execa';
import { OperatorError } from '../../config';

/** Runs `program` against `databaseUrl`. The password goes through the environment, not argv. */
export async function runPostgresTool(
  program: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  programArguments: string[],
): Promise<void> {
  const url = new URL(databaseUrl);
  const env = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
  url.password = '';
  const { failed, stderr, code } = await execa(
    program,
    [`--dbname=${url.href}`, '--no-password', ...programArguments],
    { env, reject: false },
  );
  if (failed)
    throw new OperatorError(
      code === 'ENOENT' ? `${program} is not on PATH.` : `${program} failed: ${stderr}`,
    );
}
