import { isFfmpegAvailable } from './adapters/ffmpeg-availability';
import type { Environment } from './config';
import { isLoopbackUrl } from './loopback';

const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const PLACEHOLDER_SECRET_PATTERN = /change.?me|replace.?me|password|example/i;
const SHORT_REPETITION_PATTERN = /^(.{1,15})\1+.{0,14}$/s;
/** nodemailer options that would let a message travel unencrypted or to an unverified server. */
const INSECURE_SMTP_OPTIONS = ['ignoreTLS', 'opportunisticTLS', 'tls.rejectUnauthorized'];
/** The URLs that users' devices request. */
const DEVICE_URL_SETTINGS = ['PUBLIC_URL', 'MAP_STYLE_URL', 'MAP_DARK_STYLE_URL'];

function parseRemoteUrl(text = ''): URL | null {
  return URL.canParse(text) && !isLoopbackUrl(text) ? new URL(text) : null;
}

function isWeakSecret(secret: string): boolean {
  return (
    new Set(secret).size < MIN_DISTINCT_SECRET_CHARACTERS ||
    PLACEHOLDER_SECRET_PATTERN.test(secret) ||
    SHORT_REPETITION_PATTERN.test(secret)
  );
}

/** Lists the settings that are well-formed but unsafe outside development. */
export async function listProductionProblems(environment: Environment): Promise<string[]> {
  const { SMTP_URL, SIGNING_SECRET } = environment;
  const problems = INSECURE_SMTP_OPTIONS.filter((option) =>
    parseRemoteUrl(SMTP_URL)?.searchParams.has(option),
  ).map(
    (option) =>
      `SMTP_URL: Option ${option} is allowed for a loopback host only, since mail must use TLS`,
  );
  for (const name of DEVICE_URL_SETTINGS) {
    if (parseRemoteUrl(environment[name])?.protocol === 'http:')
      problems.push(`${name}: Must use https unless its host is loopback`);
  }
  if (SIGNING_SECRET && isWeakSecret(SIGNING_SECRET))
    problems.push('SIGNING_SECRET: Too weak. Generate one with `openssl rand -hex 32`');
  if (!(await isFfmpegAvailable())) problems.push('PATH: ffmpeg was not found');
  return problems;
}
