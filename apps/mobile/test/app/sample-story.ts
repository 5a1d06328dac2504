import { createId } from '@storytelling/client';
import { applyMutation, getDescriptor, toTimestamp, type Role } from '@storytelling/domain';

export const SAMPLE_IDS = {
  story: createId(),
  album: createId(),
  event: createId(),
  photo: createId(),
  voice: createId(),
  written: createId(),
  quote: createId(),
  document: createId(),
  place: createId(),
  schedule: createId(),
};

/** The pulled rows of a story with a memory of each type, in which `userId` has `role`. */
export function createSampleChanges(userId: string, role: Role) {
  const timestamp = toTimestamp(Date.now());
  const relativeId = createId();
  const context = { storyId: SAMPLE_IDS.story, userId: relativeId, timestamp };
  const changes = [];

  function addRow(entity, fields, id = createId()) {
    const mutation = {
      id,
      entity,
      entityId: id,
      operation: 'create',
      fields,
      updatedAt: timestamp,
    };
    const nullEntries = Object.keys(getDescriptor(entity).rowSchema.shape).map((field) => [
      field,
      null,
    ]);
    const { row } = applyMutation(null, mutation, context);
    changes.push({ entity, id, row: { ...Object.fromEntries(nullEntries), ...row, ...fields } });
    return id;
  }
  const addMember = (fields) => addRow('membership', { joinedAt: timestamp, ...fields });
  const addMemory = (type, fields) => addRow('memory', { type, ...fields }, SAMPLE_IDS[type]);
  const addFile = (memoryId, fields) =>
    addRow('mediaFile', {
      memoryId,
      mime: 'image/jpeg',
      bytes: 1,
      sha256: '0'.repeat(64),
      ...fields,
    });

  addRow(
    'story',
    {
      subjectName: 'Rosa Alvarez',
      subjectBirthDate: '1944-01-01',
      subjectBirthDatePrecision: 'year',
      ownerId: role === 'owner' ? userId : relativeId,
    },
    SAMPLE_IDS.story,
  );
  addMember({ userId, role, displayName: 'Elena' });
  addMember({
    userId: relativeId,
    role: role === 'owner' ? 'editor' : 'owner',
    displayName: 'Marco',
  });
  const albumId = addRow('album', { name: 'Guadalajara' }, SAMPLE_IDS.album);
  const placeId = addRow('place', { label: 'The bakery', lat: 20.67, lng: -103.35 });
  addFile(addMemory('photo', { title: 'At the market', albumId }), { width: 800, height: 600 });
  addFile(addMemory('voice', { title: 'Sunday mornings' }), { mime: 'audio/aac', durationSec: 95 });
  addFile(addMemory('document', { title: 'Mole', docKind: 'recipe' }), { rotationDegrees: 90 });
  addMemory('written', {
    title: 'The move',
    body: 'We left in May.',
    date: '1974-05-01',
    datePrecision: 'month',
  });
  addMemory('place', { placeId, body: 'She worked here.' });
  const memoryId = addMemory('quote', { body: 'Eat first.', quoteSpeaker: 'Rosa' });
  const eventId = addRow(
    'event',
    { title: 'Wedding', category: 'wedding', date: '1968-01-01', datePrecision: 'year' },
    SAMPLE_IDS.event,
  );
  addRow('eventMemory', { eventId, memoryId });
  addRow('comment', { memoryId, body: 'She said it every day.' });
  return changes;
}
