import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export async function isFfmpegAvailable(): Promise<boolean> {
  const results = await Promise.allSettled(
    ['ffmpeg', 'ffprobe'].map((program) => promisify(execFile)(program, ['-version'])),
  );
  return results.every(({ status }) => status === 'fulfilled');
}
