import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { HOUR_MS, SECOND_MS } from '@storytelling/domain';
import { lowerPriority } from '../../child-process';
import { isSystemErrorMessage } from './rejection';

/** A voice memo converts within this time, and so never waits behind a batch of photos. */
const NORMAL_PRIORITY_DURATION_MS = 15 * SECOND_MS;
const MAX_STDERR_LENGTH = 2_000;
/** The exit codes after a signal, and of a program that could not be loaded. */
const INTERRUPTED_EXIT_CODES = [123, 126, 127, 255];

const DEMUXER_BY_MIME: Record<string, string> = {
  'audio/3gpp': 'mov',
  'audio/aac': 'aac',
  'audio/aiff': 'aiff',
  'audio/amr': 'amr',
  'audio/flac': 'flac',
  'audio/mp4': 'mov',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
  'audio/webm': 'matroska',
  'audio/x-caf': 'caf',
  'audio/x-ms-wma': 'asf',
};

/** A fixed demuxer and protocol keep an uploaded playlist from naming other files or addresses. */
export function getInputArguments(filePath: string, mime: string): string[] {
  const demuxer = DEMUXER_BY_MIME[mime];
  if (!demuxer) throw new RangeError(`mime ${mime} has no demuxer`);
  return ['-protocol_whitelist', 'file', '-f', demuxer, '-i', filePath];
}

/** The program ran to its end on a healthy machine and refused its input. */
export class InvalidInputError extends Error {
  override name = 'InvalidInputError';
}

/** Yields the standard output of `program`. A long run drops below the API's CPU priority. */
export async function* streamProgramOutput(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  { signal, onErrorOutput }: { signal?: AbortSignal; onErrorOutput?: () => void } = {},
): AsyncGenerator<Buffer> {
  const child = spawn(program, ['-v', 'error', ...programArguments], {
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: HOUR_MS,
    killSignal: 'SIGKILL',
    signal,
  });
  let stderr = '';
  child.stderr.on('data', (chunk: Buffer) => {
    stderr = (stderr + chunk.toString()).slice(-MAX_STDERR_LENGTH);
    onErrorOutput?.();
  });
  const closed = once(child, 'close');
  // The rejection is awaited after the output, and must not count as unhandled until then.
  closed.catch(() => undefined);
  const priorityTimer = setTimeout(lowerPriority, NORMAL_PRIORITY_DURATION_MS, child);
  try {
    yield* child.stdout;
    await closed;
  } finally {
    clearTimeout(priorityTimer);
    child.kill('SIGKILL');
  }
  const { exitCode, signalCode } = child;
  const message = `${program} ended with ${signalCode ?? `exit code ${exitCode}`}: ${stderr}`;
  // ffmpeg can exit with 0 after a failed read or write.
  if (
    exitCode === null ||
    INTERRUPTED_EXIT_CODES.includes(exitCode) ||
    isSystemErrorMessage(stderr)
  ) {
    throw Object.assign(new Error(message), { exitCode, signal: signalCode });
  }
  if (exitCode !== 0) throw new InvalidInputError(message);
}
