// `PRAGMA user_version` counts the applied migrations. Append to a list; never edit an element.

function defineRecordTables(...names: string[]): string {
  return names
    .map((name) => `CREATE TABLE ${name} (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`)
    .join(';');
}

export const DEVICE_MIGRATIONS = [
  defineRecordTables('session', 'storage_id', 'preference', 'draft'),
];

export const ACCOUNT_MIGRATIONS = [
  `CREATE TABLE confirmed_row (
     story_id TEXT NOT NULL,
     entity   TEXT NOT NULL,
     id       TEXT NOT NULL,
     is_stale INTEGER NOT NULL DEFAULT 0,
     value    TEXT NOT NULL,
     PRIMARY KEY (story_id, entity, id)
   ) WITHOUT ROWID;
   ${defineRecordTables(
     'account',
     'story',
     'outbox',
     'upload',
     'uploaded_file',
     'unsaved_item',
     'feedback',
     'cached_media',
     'preference',
     'draft',
   )}`,
];
