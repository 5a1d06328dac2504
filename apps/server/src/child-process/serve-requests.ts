import type { RequestMessage, ResponseMessage } from './messages';

/** Answers the calls of `createProcessClient` from a `*.process.ts` file, until the parent exits. */
export function serveRequests<Input, Output>(handler: (input: Input) => Promise<Output>): void {
  const sendResponse = (response: ResponseMessage<Output>) => process.send?.(response);
  process.on('message', ({ id, input }: RequestMessage<Input>) => {
    handler(input).then(
      (output) => sendResponse({ id, output }),
      (error: unknown) =>
        sendResponse({ id, error: error instanceof Error ? error : new Error(String(error)) }),
    );
  });
  // process.exit would wait for native work that is still running on the thread pool.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
}
