import { accountApi, answerLinksApi, DAY_MS, membersApi } from '@storytelling/domain';
import { beforeEach, expect, test } from 'vitest';
import { exportStory, importArchive } from '../../../test';
import {
  getAnswerToken,
  getUnsubscribeUrl,
  listMails,
  postOneClickUnsubscribe,
} from '../../../test/received-mail';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile();
// A Wednesday, so that no test straddles the end of a period.
server.clock.offsetMs = Date.UTC(2040, 0, 4) - Date.now();
let owner, member, storyId;
beforeEach(async () => {
  owner = await server.createUser();
  storyId = await owner.createStory();
  member = await server.createMember(owner, storyId, 'contributor');
});

const addQuote = (user) =>
  user.createRow(storyId, 'memory', { type: 'quote', body: 'Secret quote' });

async function advanceWeek() {
  server.clock.offsetMs += 7 * DAY_MS;
  await Promise.all([server.runJob('enqueue_digests'), server.runJob('enqueue_digests')]);
  return listMails(server, owner.email);
}

test('says who added how much, once, in the language of the reader and without content', async () => {
  await member.call(accountApi.updateAccount, { body: { language: 'es' } });
  const [memoryId, deletedId] = await Promise.all([member, member, member].map(addQuote));
  await member.push(storyId, { entity: 'memory', entityId: deletedId, operation: 'delete' });
  await member.createRow(storyId, 'comment', { memoryId, body: 'Secret comment' });
  const { url } = await owner.call(answerLinksApi.createLink, {
    params: { storyId },
    body: { question: 'Secret question' },
  });
  await server.call(answerLinksApi.addAnswer, {
    params: { token: getAnswerToken(url) },
    body: { type: 'written', body: 'Secret answer' },
  });

  const [mail] = await advanceWeek();
  expect(mail.text).toContain(
    'Rosa Alvarez\nMarco added 2 quotes and 1 comment.\nRosa Alvarez added 1 answer.\n',
  );
  expect(mail.subject + mail.text + mail.html).not.toContain('Secret');
  expect((await listMails(server, member.email))[0].text).toContain(
    'Rosa Alvarez\nRosa Alvarez añadió 1 respuesta.\nAbrir',
  );
  await server.runJob('enqueue_digests');
  expect(await advanceWeek()).toHaveLength(1);
});

test('the author and a removed member get none', async () => {
  await addQuote(owner);
  await owner.call(membersApi.removeMember, { params: { storyId, userId: member.id } });
  expect(await advanceWeek()).toEqual([]);
  expect(await listMails(server, member.email)).toEqual([]);
});

test('an imported story is no news to its importer', async () => {
  await addQuote(member);
  const importer = await server.createUser();
  const { status } = await importArchive(importer, (await exportStory(owner, storyId)).content);
  expect(status).toBe('ready');
  await advanceWeek();
  expect(await listMails(server, importer.email)).toEqual([]);
});

test('one click unsubscribes, and opening the link does not', async () => {
  const isDigestEnabled = async () =>
    (await owner.call(accountApi.getAccount, {})).user.isDigestEnabled;
  await addQuote(member);
  const url = getUnsubscribeUrl((await advanceWeek())[0]);
  await fetch(url);
  expect(await isDigestEnabled()).toBe(true);
  await postOneClickUnsubscribe(url);
  expect(await isDigestEnabled()).toBe(false);
  await addQuote(member);
  expect(await advanceWeek()).toHaveLength(1);
});
