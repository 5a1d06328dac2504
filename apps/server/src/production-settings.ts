import { isFfmpegAvailable } from './adapters/ffmpeg-availability';
import type { Environment } from './config';
import { isLoopbackUrl } from './loopback';

const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const PLACEHOLDER_SECRET_PATTERN = /change.?me|replace.?me|password|example/i;
const SHORT_REPETITION_PATTERN = /^(.{1,15})\1+.{0,14}$/s;
/** nodemailer options that would let a message travel unencrypted or to an unverified server. */
const INSECURE_SMTP_OPTIONS = ['ignoreTLS', 'opportunisticTLS', 'tls.rejectUnauthorized'];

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
export async function listProductionProblems({
  PUBLIC_URL,
  SMTP_URL,
  SIGNING_SECRET,
}: Environment): Promise<string[]> {
  const problems = INSECURE_SMTP_OPTIONS.filter((option) =>
    parseRemoteUrl(SMTP_URL)?.searchParams.has(option),
  ).map(
    (option) =>
      `SMTP_URL: Option ${option} is allowed for a loopback host only, since mail must use TLS`,
  );
  if (parseRemoteUrl(PUBLIC_URL)?.protocol === 'http:')
    problems.push('PUBLIC_URL: Must use https unless its host is loopback');
  if (SIGNING_SECRET && isWeakSecret(SIGNING_SECRET))
    problems.push('SIGNING_SECRET: Too weak. Generate one with `openssl rand -hex 32`');
  if (!(await isFfmpegAvailable())) problems.push('PATH: ffmpeg was not found');
  return problems;
}
