import { accountApi, hasWriteAccess } from '@storytelling/domain';
import { releaseHeldEntries } from '../outbox';
import { createStoryRecord, listEntries, type AccountContext } from '../replica';
import { revokeAcknowledgements } from './epoch-change';
import { removeStory } from './remove-story';

/** Fetches the account, and applies it to the user, the clock, the story list and held entries. */
export async function fetchAccount(context: AccountContext) {
  const { services, connection, database, tables, replica, userId } = context;
  // The response can predate a story that this device learns of during the request.
  const knownRecords = [...tables.stories.records.values()];
  const account = await connection.api.call(accountApi.getAccount, {});
  const { user, memberships, removedStoryIds, epoch } = account;
  const lastServerTimeMs = Date.parse(account.serverTime);
  const clockOffsetMs = lastServerTimeMs - services.clock.now();

  await database.transact((transaction) => {
    const record = { ...context.getAccount(), user, lastServerTimeMs, clockOffsetMs };
    tables.accounts.put(transaction, userId, record);
    for (const { storyId, role } of memberships) {
      if (tables.stories.records.has(storyId)) continue;
      tables.stories.put(transaction, storyId, createStoryRecord(storyId, role));
    }
  });

  const memberStoryIds = new Set(memberships.map(({ storyId }) => storyId));
  for (const { id, checkpoint } of knownRecords) {
    const isRemoved = removedStoryIds.includes(id);
    const isFromOtherEpoch = checkpoint !== null && checkpoint.epoch !== epoch;
    const isEmpty =
      !tables.stories.records.get(id)?.checkpoint && listEntries(tables, id).length === 0;
    if (!memberStoryIds.has(id) && (isRemoved || isFromOtherEpoch || isEmpty)) {
      const reason = isRemoved ? 'storyGone' : 'missingAfterRestore';
      const removal = await replica.updateStory(id, (story) => removeStory(story, reason));
      if (removal.hasFailures) context.rejections.emit(reason);
      await context.files.deleteUnretainedFiles(removal.filePaths);
    }
    const entries = listEntries(tables, id);
    if (entries.some(({ acknowledgement }) => acknowledgement && acknowledgement.epoch !== epoch)) {
      await replica.updateStory(id, (story) => revokeAcknowledgements(story, epoch));
    }
    if (entries.some(({ isHeld }) => isHeld) && hasWriteAccess(user, lastServerTimeMs)) {
      const commits = await replica.updateStory(id, releaseHeldEntries);
      commits.forEach((commit, rowId) => context.cancelledCommits.set(rowId, commit));
    }
  }
  return account;
}
