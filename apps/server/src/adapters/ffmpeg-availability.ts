import { execa } from 'execa';

export async function isFfmpegAvailable(): Promise<boolean> {
  return !(await execa({ reject: false })`ffmpeg -version`).failed;
}
