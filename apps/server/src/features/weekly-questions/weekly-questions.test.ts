import { randomUUID } from 'node:crypto';
import {
  answerLinksApi,
  DAY_MS,
  erasureApi,
  membersApi,
  weeklyQuestionsApi,
} from '@storytelling/domain';
import { beforeEach, expect, test } from 'vitest';
import {
  getAnswerToken,
  getUnsubscribeUrl,
  listMails,
  postOneClickUnsubscribe,
} from '../../../test/received-mail';
import { startServerForFile } from '../../../test/server-for-file';
import { MAX_SCHEDULES_PER_SENDER } from './routes';

const server = await startServerForFile();
const { db } = server.database;
let owner, sender, storyId, schedule, recipientEmail;

const createSchedule = (body = {}, user = sender) =>
  user.call(weeklyQuestionsApi.createSchedule, {
    params: { storyId },
    body: {
      recipientName: 'Rosa',
      recipientEmail,
      isForRelative: false,
      weekday: 0,
      timeZone: 'America/Chicago',
      language: 'es',
      ...body,
    },
  });
const updateSchedule = (body, user = sender) =>
  user.call(weeklyQuestionsApi.updateSchedule, {
    params: { storyId, scheduleId: schedule.id },
    body,
  });
const getSchedule = async () =>
  (await owner.call(weeklyQuestionsApi.listSchedules, { params: { storyId } })).schedules[0];
const setSenderEntitlement = (entitlementActiveUntil) =>
  db.updateTable('appUser').set({ entitlementActiveUntil }).where('id', '=', sender.id).execute();
const listPauseMails = async () =>
  (await listMails(server, sender.email)).filter(({ subject }) => subject.includes('paused'));

/** Moves the clock to the next send time, runs the jobs as several workers would, and lists the recipient's e-mails. */
async function advanceWeek(delayMs = 0) {
  server.clock.offsetMs = Date.parse((await getSchedule()).nextSendAt) + delayMs - Date.now();
  await Promise.all([
    server.runJob('enqueue_weekly_questions'),
    ...[1, 2].map(() =>
      server.runJob('send_weekly_question', { storyId, scheduleId: schedule.id }),
    ),
  ]);
  return listMails(server, recipientEmail);
}

beforeEach(async () => {
  await db.deleteFrom('questionSchedule').execute();
  owner = await server.createUser();
  storyId = await owner.createStory();
  sender = await server.createMember(owner, storyId, 'editor');
  await setSenderEntitlement('2999-01-01');
  recipientEmail = `${randomUUID()}@example.test`;
  schedule = await createSchedule();
});

test('the scheduled job sends a question only once it is due', async () => {
  await server.runJob('enqueue_weekly_questions');
  expect(await listMails(server, recipientEmail)).toHaveLength(0);
  server.clock.offsetMs = Date.parse(schedule.nextSendAt) - Date.now();
  await server.runJob('enqueue_weekly_questions');
  expect(await listMails(server, recipientEmail)).toHaveLength(1);
});

test('questions follow the chosen order, without skipped and answered ones', async () => {
  const [first, second, third, fourth, fifth] = schedule.upcomingQuestions;
  await updateSchedule({ orderedPromptIds: [fourth.promptId], skippedPromptId: first.promptId });
  await owner.createRow(storyId, 'promptAnswer', { promptId: second.promptId });
  await owner.createRow(storyId, 'memory', { type: 'written', promptId: third.promptId });
  await advanceWeek();
  expect((await advanceWeek()).map(({ text }) => text)).toEqual([
    expect.stringContaining(fourth.text),
    expect.stringContaining(fifth.text),
  ]);
});

test('four unanswered questions in a row pause it and tell the sender once', async () => {
  const [mail] = await advanceWeek();
  await server.call(answerLinksApi.addAnswer, {
    params: { token: getAnswerToken(mail.text) },
    body: { type: 'written', body: 'Sí' },
  });
  for (const expectedCount of [2, 3, 4, 5, 5, 5])
    expect(await advanceWeek()).toHaveLength(expectedCount);
  expect((await getSchedule()).status).toBe('unanswered');
  expect(await listPauseMails()).toHaveLength(1);

  await updateSchedule({ status: 'active' });
  expect(await advanceWeek()).toHaveLength(6);
});

test("it pauses when the sender's access ends", async () => {
  await setSenderEntitlement(null);
  expect(await advanceWeek(31 * DAY_MS)).toEqual([]);
  expect(await listPauseMails()).toHaveLength(1);
  await expect(updateSchedule({ status: 'active' })).rejects.toMatchObject({ status: 402 });
});

test('the sender cannot override an unsubscribe', async () => {
  const [mail] = await advanceWeek();
  expect(mail.headerLines.map(({ line }) => line)).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  );
  await postOneClickUnsubscribe(getUnsubscribeUrl(mail));
  expect((await updateSchedule({ status: 'active' })).status).toBe('unsubscribed');
  expect(await advanceWeek()).toHaveLength(1);
  await sender.call(weeklyQuestionsApi.deleteSchedule, {
    params: { storyId, scheduleId: schedule.id },
  });
  await expect(createSchedule()).rejects.toMatchObject({ code: 'recipient_unsubscribed' });
});

test('it pauses when the sender is no longer an editor, and the owner can take it over', async () => {
  await owner.call(membersApi.setMemberRole, {
    params: { storyId, userId: sender.id },
    body: { role: 'contributor' },
  });
  expect(await advanceWeek()).toEqual([]);
  await expect(createSchedule()).rejects.toMatchObject({ status: 403 });
  await expect(updateSchedule({ status: 'active' })).rejects.toMatchObject({ status: 403 });
  expect(await updateSchedule({ status: 'active' }, owner)).toMatchObject({
    senderId: owner.id,
    recipientEmail: null,
  });
  expect((await advanceWeek())[0].subject).toMatch(/^Elena te pregunta/);
});

test('invalid settings, a duplicate recipient and too many schedules are refused', async () => {
  for (const body of [
    { timeZone: 'Mars/Olympus' },
    { timeZone: '+01:07' },
    { weekday: 7 },
    { orderedPromptIds: ['unknown'] },
  ]) {
    await expect(updateSchedule(body)).rejects.toMatchObject({ status: 422 });
  }
  await expect(createSchedule()).rejects.toMatchObject({ code: 'conflict' });
  for (let index = 1; index < MAX_SCHEDULES_PER_SENDER; index += 1)
    await createSchedule({ recipientEmail: index + recipientEmail });
  await expect(createSchedule({ recipientEmail: `x${recipientEmail}` })).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
});

test.each([
  [
    'story',
    () =>
      owner.call(erasureApi.deleteStory, {
        params: { storyId },
        body: { subjectName: 'Rosa Alvarez' },
      }),
  ],
  [
    "sender's account",
    () =>
      sender.call(erasureApi.deleteAccount, {
        body: { ownedStories: [], keepContributions: true },
      }),
  ],
])('deleting the %s deletes the schedule and its links', async (_name, deleteParent) => {
  await advanceWeek();
  await deleteParent();
  for (const table of ['questionSchedule', 'answerLink']) {
    expect(await db.selectFrom(table).selectAll().where('storyId', '=', storyId).execute()).toEqual(
      [],
    );
  }
});
