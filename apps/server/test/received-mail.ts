import type { ReceivedMail } from '../dev/inbox';
import { waitUntilQueueIsIdle } from './job-queue';
import type { TestServer } from './test-server';

/** Resolves, once the job queue is idle, to the e-mails that `email` has received. */
export async function listMails(server: TestServer, email: string) {
  await waitUntilQueueIsIdle(server.database);
  return server.mails.filter(({ recipient }) => recipient === email);
}

export function getUnsubscribeUrl({ headerLines }: ReceivedMail): string {
  return /<(.+)>/.exec(headerLines.find(({ key }) => key === 'list-unsubscribe').line)[1];
}

/** Unsubscribes as a mail provider does under RFC 8058. */
export function postOneClickUnsubscribe(
  url: string,
  body: FormData | URLSearchParams = new URLSearchParams(),
) {
  body.set('List-Unsubscribe', 'One-Click');
  return fetch(url, { method: 'POST', body, redirect: 'error' });
}

export function getAnswerToken(text: string): string {
  return /\/answer\/(\w+)/.exec(text)[1];
}
