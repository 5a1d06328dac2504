import type { Connection } from '../api';
import type { ClientServices } from '../services';
import type { Database, FileDirectory } from '../storage';
import type { Emitter, TaskScope } from '../tasks';
import type { CommitInput, UnsavedReason } from '../types';
import type { AccountRecord, AccountTables } from './records';
import type { Replica } from './replica';

/** The state that all parts of one signed-in account share. */
export interface AccountContext {
  services: ClientServices;
  scope: TaskScope;
  connection: Connection;
  userId: string;
  database: Database;
  tables: AccountTables;
  files: FileDirectory;
  replica: Replica;
  rejections: Emitter<UnsavedReason>;
  purgedMediaIds: Emitter<readonly string[]>;
  /** By row id: the held work that the row's deletion cancelled, in case the user undoes it. */
  cancelledCommits: Map<string, CommitInput>;
  getAccount: () => AccountRecord;
  /** The device time, corrected by its offset from the server. */
  getServerTime: () => number;
}
