import type { ChildProcess } from 'node:child_process';
import { constants, setPriority } from 'node:os';

/** Puts a process below the API's CPU priority. On Linux, threads that exist already keep theirs. */
export function lowerPriority({ pid, exitCode, signalCode }: ChildProcess): void {
  if (pid === undefined || exitCode !== null || signalCode !== null) return;
  try {
    setPriority(pid, constants.priority.PRIORITY_LOW);
  } catch {
    // The process has just exited.
  }
}
