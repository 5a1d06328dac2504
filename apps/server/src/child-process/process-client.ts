import { fork, type ChildProcess } from 'node:child_process';
import { resolvePackagePath, resolveProcessPath } from '../package-paths';
import { lowerPriority } from './lower-priority';
import type { RequestMessage, ResponseMessage } from './messages';

interface ProcessOptions {
  /** The process ends after this long without a call, which returns all of its memory. */
  idleTimeoutMs: number;
  /** The process is killed when one call takes longer. */
  callTimeoutMs: number;
  isLowPriority?: boolean;
  /** The process inherits the settings, the working directory and the log. A decoder gets none. */
  isTrusted?: boolean;
  environment?: Record<string, string>;
}

interface RunningProcess<Output> {
  child: ChildProcess;
  callbacksById: Map<number, (response: ResponseMessage<Output>) => void>;
  idleTimer?: NodeJS.Timeout;
}

/**
 * Returns a function that calls the `serveRequests` handler of `src/<name>.process.ts`. The process
 * starts on demand. If it dies, its pending calls reject. Aborting a call kills it.
 */
export function createProcessClient<Input, Output>(name: string, options: ProcessOptions) {
  let current: RunningProcess<Output> | null = null;
  let callCount = 0;

  function stopProcess(running: RunningProcess<Output>, reason: string): void {
    if (current === running) current = null;
    running.child.kill('SIGKILL');
    for (const [id, callback] of running.callbacksById) {
      const error = new Error(`Process ${name} ended: ${reason}`);
      callback({ id, error: Object.assign(error, { code: reason }) });
    }
  }

  function startProcess(): RunningProcess<Output> {
    const { PATH, TMPDIR } = process.env;
    const { isTrusted, environment } = options;
    const child = fork(resolveProcessPath(name), {
      execArgv: [],
      cwd: isTrusted ? process.cwd() : resolvePackagePath('.'),
      env: { ...(isTrusted ? process.env : { PATH, TMPDIR }), ...environment },
      serialization: 'advanced',
      stdio: ['ignore', isTrusted ? 'inherit' : 'ignore', 'inherit', 'ipc'],
    });
    if (options.isLowPriority) lowerPriority(child);
    const running: RunningProcess<Output> = { child, callbacksById: new Map() };
    child.on('message', (response: ResponseMessage<Output>) =>
      running.callbacksById.get(response.id)?.(response),
    );
    child.on('error', (error) => stopProcess(running, error.message));
    child.on('exit', (code, signal) => stopProcess(running, signal ?? `exit code ${code}`));
    // Only the timer of a pending call keeps the parent running.
    child.unref();
    child.channel?.unref();
    return running;
  }

  function stopWhenIdle(running: RunningProcess<Output>): void {
    if (running.callbacksById.size > 0) return;
    clearTimeout(running.idleTimer);
    running.idleTimer = setTimeout(() => stopProcess(running, 'idle'), options.idleTimeoutMs);
    running.idleTimer.unref();
  }

  const callProcess = (input: Input, signal?: AbortSignal) =>
    new Promise<Output>((resolve, reject) => {
      signal?.throwIfAborted();
      const running = (current ??= startProcess());
      const request: RequestMessage<Input> = { id: (callCount += 1), input };
      const callTimer = setTimeout(
        () => stopProcess(running, `a call exceeded ${options.callTimeoutMs} ms`),
        options.callTimeoutMs,
      );
      const abortCall = () => stopProcess(running, 'a call was aborted');
      signal?.addEventListener('abort', abortCall);
      clearTimeout(running.idleTimer);
      running.callbacksById.set(request.id, (response) => {
        clearTimeout(callTimer);
        signal?.removeEventListener('abort', abortCall);
        running.callbacksById.delete(request.id);
        stopWhenIdle(running);
        if ('error' in response) reject(response.error);
        else resolve(response.output);
      });
      running.child.send(request);
    });

  return Object.assign(callProcess, {
    /** Starts the process ahead of a call that is expected soon. */
    preloadProcess: () => stopWhenIdle((current ??= startProcess())),
  });
}
