import { randomUUID } from 'node:crypto';
import { answerLinksApi, erasureApi } from '@storytelling/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../../../dev/inbox';
import { waitForFailedJob } from '../../../test/job-queue';
import { getUnsubscribeUrl, listMails, postOneClickUnsubscribe } from '../../../test/received-mail';
import { startServerForFile } from '../../../test/server-for-file';
import { createMailer } from '../../adapters/mailer';

const server = await startServerForFile();
let owner, storyId, recipientEmail;
beforeEach(async () => {
  owner = await server.createUser('Elena <b>');
  storyId = await owner.createStory();
  recipientEmail = `${randomUUID()}@example.test`;
});

const sendQuestion = (body = {}) =>
  owner.call(answerLinksApi.createLink, {
    params: { storyId },
    body: { question: 'Why?', recipientEmail, ...body },
  });

/** Points the mailer at an inbox that has stopped, until the returned function is called. */
async function startSmtpOutage() {
  const { services } = server;
  const { mailer } = services;
  const inbox = await startInbox(() => undefined);
  await inbox.stop();
  services.mailer = createMailer({ ...services.config, SMTP_URL: inbox.url });
  const endOutage = () => void (services.mailer = mailer);
  onTestFinished(endOutage);
  return endOutage;
}

test("users' text stays text in the headers and the HTML", async () => {
  const question = '¿Quién es <img src=x> & "ella"?\r\nBcc: other@example.test';
  const { url } = await sendQuestion({ question, language: 'es' });
  const [mail] = await listMails(server, recipientEmail);
  expect(mail.subject).toBe(`Elena <b> te pregunta: ${question.replace('\r\n', ' ')}`);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.html).not.toMatch(/<img|<b>/);
  expect(mail.html).toContain(`href="${url}"`);
  expect(mail.text).toContain(`Responder a la pregunta:\n${url}`);
});

test('an e-mail outlasts an SMTP outage and goes out once, however many runs race', async () => {
  const endOutage = await startSmtpOutage();
  const link = await sendQuestion();
  const { retry } = await waitForFailedJob(server.database);
  endOutage();
  const { id: mailId } = await server.database.db
    .selectFrom('pendingMail')
    .select('id')
    .where('linkId', '=', link.id)
    .executeTakeFirst();
  await Promise.all([
    retry(),
    ...[1, 2].map(() => server.runJob('send_question_mail', { mailId })),
  ]);
  expect(await listMails(server, recipientEmail)).toMatchObject([
    { messageId: `<${mailId}@127.0.0.1>` },
  ]);
});

test('deleting the story cancels its pending e-mail', async () => {
  const endOutage = await startSmtpOutage();
  await sendQuestion();
  const { retry } = await waitForFailedJob(server.database);
  await owner.call(erasureApi.deleteStory, {
    params: { storyId },
    body: { subjectName: 'Rosa Alvarez' },
  });
  expect(await server.database.db.selectFrom('pendingMail').selectAll().execute()).toEqual([]);
  endOutage();
  await retry();
  expect(await listMails(server, recipientEmail)).toEqual([]);
});

test('only a signed POST unsubscribes, and the recipient can undo it', async () => {
  await sendQuestion();
  const url = getUnsubscribeUrl((await listMails(server, recipientEmail))[0]);
  expect(await (await fetch(url)).text()).toContain('<form method="post"');
  expect(
    (await postOneClickUnsubscribe(url.replace(storyId, await owner.createStory()))).status,
  ).toBe(403);
  await sendQuestion();

  expect((await postOneClickUnsubscribe(url, new FormData())).status).toBe(200);
  await expect(sendQuestion()).rejects.toMatchObject({ code: 'recipient_unsubscribed' });
  await fetch(`${url}&action=subscribe`, { method: 'POST' });
  await expect(sendQuestion()).resolves.toHaveProperty('url');
});

test('a mailbox gets 15 questions a day, and a user sends 30', async () => {
  const sendQuestions = async (count, getEmail) => {
    const results = await Promise.allSettled(
      Array.from({ length: count }, (_value, index) =>
        sendQuestion({ recipientEmail: getEmail(index) }),
      ),
    );
    return results.flatMap(({ reason }) => reason?.detail ?? []);
  };
  expect(await sendQuestions(16, (index) => recipientEmail.replace('@', `+${index}@`))).toEqual([
    expect.stringContaining('15 question e-mails per recipient'),
  ]);
  expect(await sendQuestions(15, (index) => index + recipientEmail)).toEqual([
    expect.stringContaining('30 question e-mails per user'),
  ]);
});
