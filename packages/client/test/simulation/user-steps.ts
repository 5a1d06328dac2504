import { canAddContent, canEditItem } from '@storytelling/domain';
import {
  buildCreate,
  buildDelete,
  buildFileMemory,
  buildRestore,
  buildUpdate,
  EVENT_FIELDS,
  PLACE_FIELDS,
} from '../test-content';
import { CrashError } from './simulated-device';

const TEXT_FIELDS = ['title', 'body', 'description'];

/** Returns a text that occurs nowhere else in the run. */
const createText = (ledger) => `text ${(ledger.textCount += 1)}`;

/** Commits, and records in the ledger what the user was told is saved. Resolves to false on a crash. */
async function commitAndRecord({ storyId, ledger }, device, input) {
  try {
    await device.testClient.account.commit(storyId, input);
  } catch (error) {
    if (error instanceof CrashError) return false;
    throw error;
  }
  for (const { entity, entityId, operation, fields = {} } of input.mutations) {
    if (operation === 'delete') ledger.deletedIds.add(entityId);
    if (entity === 'mediaFile') {
      ledger.files.push({
        device,
        rowId: fields.memoryId,
        mediaId: entityId,
        sha256: fields.sha256,
      });
    }
    for (const field of TEXT_FIELDS.filter((name) => fields[name])) {
      for (const earlier of ledger.texts) {
        earlier.isOverwritten ||=
          earlier.device === device && earlier.rowId === entityId && earlier.field === field;
      }
      ledger.texts.push({ device, rowId: entityId, field, text: fields[field] });
    }
  }
  return true;
}

/** Ids sort by creation, so the choice is the same when the seed is replayed. */
function selectRow(rows, index) {
  return rows.sort((left, right) => (left.id < right.id ? -1 : 1))[index % rows.length];
}

/** Offers what the screens would, by a role that the server may have changed since. */
function selectEditableItem(device, index) {
  const { tables, actor } = device.getView();
  const items = ['memory', 'event'].flatMap((entity) =>
    [...tables[entity].values()].map((row) => ({ ...row, entity })),
  );
  return selectRow(
    items.filter((item) => canEditItem(actor, item)),
    index,
  );
}

function setDeletedByAuthor({ ledger }, device, rowId, isDeleted) {
  for (const saved of [...ledger.texts, ...ledger.files]) {
    if (saved.device === device && saved.rowId === rowId) saved.isDeletedByAuthor = isDeleted;
  }
}

export const userSteps = {
  async createMemory(simulation, device) {
    if (!canAddContent(device.getView().actor)) return;
    const memory = buildCreate('memory', { type: 'written', body: createText(simulation.ledger) });
    await commitAndRecord(simulation, device, { mutations: [memory] });
  },

  async createPhoto(simulation, device) {
    if (!canAddContent(device.getView().actor)) return;
    const { commit } = await buildFileMemory(device.testClient.account, {
      title: createText(simulation.ledger),
    });
    await commitAndRecord(simulation, device, commit);
  },

  async createEvent(simulation, device) {
    if (!canAddContent(device.getView().actor)) return;
    const place = buildCreate('place', PLACE_FIELDS);
    const event = buildCreate('event', {
      ...EVENT_FIELDS,
      title: createText(simulation.ledger),
      placeId: place.entityId,
    });
    await commitAndRecord(simulation, device, { mutations: [place, event] });
  },

  async editText(simulation, device, { index, isTitle }) {
    const item = selectEditableItem(device, index);
    if (!item) return;
    const field = isTitle ? 'title' : { memory: 'body', event: 'description' }[item.entity];
    const mutations = [
      buildUpdate(item.entity, item.id, { [field]: createText(simulation.ledger) }),
    ];
    await commitAndRecord(simulation, device, { mutations });
  },

  async toggleLink(simulation, device, { index }) {
    const { tables } = device.getView();
    const eventId = selectRow([...tables.event.values()], index)?.id;
    const memoryId = selectRow([...tables.memory.values()], index)?.id;
    if (!eventId || !memoryId) return;
    const links = [...tables.eventMemory.values()].filter(
      (link) => link.eventId === eventId && link.memoryId === memoryId,
    );
    const mutations =
      links.length > 0
        ? links.map(({ id }) => buildDelete('eventMemory', id))
        : [buildCreate('eventMemory', { eventId, memoryId })];
    await commitAndRecord(simulation, device, { mutations });
  },

  async deleteItem(simulation, device, { index }) {
    const item = selectEditableItem(device, index);
    if (!item) return;
    if (
      !(await commitAndRecord(simulation, device, {
        mutations: [buildDelete(item.entity, item.id)],
      }))
    )
      return;
    setDeletedByAuthor(simulation, device, item.id, true);
    device.undoableDeletion = item;
  },

  async undoDeletion(simulation, device) {
    const item = device.undoableDeletion;
    device.undoableDeletion = null;
    if (!item) return;
    const isSaved = await commitAndRecord(simulation, device, {
      mutations: [buildRestore(item.entity, item.id)],
    });
    if (isSaved) setDeletedByAuthor(simulation, device, item.id, false);
  },
};
