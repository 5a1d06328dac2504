import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
  EntityName,
  Feedback,
  Fields,
  Language,
  MediaFile,
  MediaVariant,
  MemoryType,
  MutationInput,
  Role,
  Row,
  Story,
  User,
} from '@storytelling/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { FileDigest, FileSource } from './services';

/** A zustand store without `setState`. React reads it with `useStore(store, selector)`. */
export type ReadonlyStore<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface ApiClient {
  /** Rejects with `ApiError`, or with `NetworkError` after at most 15 s. */
  call: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: { signal?: AbortSignal },
  ) => Promise<EndpointResponse<E>>;
}

/** JSON values in SQLite, mirrored in memory. */
export interface PreferenceStore {
  values: ReadonlyStore<Readonly<Record<string, unknown>>>;
  /** A `value` of undefined deletes `key`. */
  setValue: (key: string, value: unknown) => Promise<void>;
}

/** A file in the `FileStore`. */
export interface LocalFile extends FileDigest {
  path: string;
  mime: string;
}

export interface Draft {
  /** Chosen by the editor, such as `memory:new:voice:<storyId>`. */
  key: string;
  storyId: string | null;
  /** JSON. The editor validates it with its own schema when it restores the draft. */
  value: unknown;
  /** Files that the draft retains, also those that are still being written. */
  filePaths: readonly string[];
  updatedAt: string;
}

export interface DraftStore {
  drafts: ReadonlyStore<ReadonlyMap<string, Draft>>;
  /** Can be called on every keystroke: writes to one key are coalesced. Resolves once durable. */
  saveDraft: (draft: Omit<Draft, 'updatedAt'>) => Promise<void>;
  /** Stores `drafts` in one transaction. Resolves once durable. */
  saveDrafts: (drafts: readonly Omit<Draft, 'updatedAt'>[]) => Promise<void>;
  /** Also deletes the files that nothing else retains: with `keepsFiles`, at the next start. */
  deleteDraft: (key: string, options?: { keepsFiles: boolean }) => Promise<void>;
  /** Returns an unused path for a recorder to write to. Save it in a draft before writing. */
  createFilePath: (mime: string) => string;
  /** Copies `source` into the `FileStore`. The next start deletes it unless something retains it. */
  importFile: (source: FileSource, mime: string) => Promise<LocalFile>;
}

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export type StoryTables = { readonly [E in EntityName]: ReadonlyMap<string, Row<E>> };

/**
 * The confirmed rows with the outbox replayed over them. Immutable: a table or a row keeps its
 * identity until it changes, so selectors and components memoize on identity.
 */
export interface StoryView {
  story: Story;
  /** The signed-in user's identity in this story, for the domain's permission functions. */
  actor: { userId: string; role: Role };
  tables: StoryTables;
  /** By row id; absent means `synced`. A memory's state includes that of its files. */
  syncStates: ReadonlyMap<string, SyncState>;
}

export type StoryState =
  | { status: 'loading' }
  /** Not on this device, and the server cannot be reached. */
  | { status: 'unavailable' }
  | { status: 'notFound' }
  | {
      status: 'ready';
      view: StoryView;
      /** False until the first pull has reached the story's head. */
      isComplete: boolean;
      /** Advances with every pulled change, also with one that leaves `view` as it is. */
      pulledSequence: number;
    };

export interface CommitInput {
  mutations: readonly MutationInput[];
  /** The path of the `LocalFile` of each created `mediaFile`, by its id. */
  filePaths?: Readonly<Record<string, string>>;
  /** A draft to delete in the same transaction. */
  draftKey?: string;
}

export interface StorySummary {
  story: Story;
  role: Role;
  coverFile: MediaFile | null;
  memoryCount: number;
  /** Memories that others added since `markStoryVisited`. */
  newMemoryCount: number;
  lastActivity: {
    type: MemoryType | 'event';
    authorId: string | null;
    authorName: string | null;
    createdAt: string;
  } | null;
}

export interface StoryListState {
  /** False until the memberships and their stories have been fetched once on this device. */
  isLoaded: boolean;
  /** Most recently active first. */
  summaries: readonly StorySummary[];
}

export interface SyncStatus {
  /** False after a request found the server unreachable, until one succeeds. */
  isOnline: boolean;
  /** Memories, events, feedback and other top-level items that are not yet whole on the server. */
  pendingItemCount: number;
  failedItemCount: number;
  /** Items that a 402 holds until the user has write access. */
  heldItemCount: number;
  /** Files outside "Not saved" that were deleted before their upload, and exist only here. */
  suspendedUploadCount: number;
  /** Counts since the upload queue was last empty. Null while it is empty. */
  uploadProgress: { uploadedCount: number; totalCount: number } | null;
  /** Set while a lack of space prevents a sync. */
  storageProblem: 'deviceFull' | 'serverFull' | 'storyFull' | null;
}

export type UnsavedReason =
  'forbidden' | 'removed' | 'invalid' | 'fileRejected' | 'storyGone' | 'missingAfterRestore';

/** What the user made and the server permanently refused or lost: the "Not saved" list. */
export interface UnsavedItem {
  id: string;
  storyId: string;
  subjectName: string | null;
  reason: UnsavedReason;
  entity: EntityName;
  /** The row as the user last saw it, with their edits. */
  fields: Fields;
  /** The fields of the row's place, if it has one. */
  place: Fields | null;
  /** In page order. */
  files: readonly LocalFile[];
  failedAt: string;
}

export interface MediaCache {
  /**
   * Resolves to a local URI: of the user's own file while the device has it, else of the cached
   * variant, which it downloads if needed. Offline it falls back to another cached variant. Null
   * while the file has not arrived or is not ready. Rejects with `NetworkError`.
   */
  getUri: (file: MediaFile, variant: MediaVariant, signal?: AbortSignal) => Promise<string | null>;
  /** The result of an earlier `getUri`, for a first render without a placeholder. */
  peekUri: (file: MediaFile, variant: MediaVariant) => string | undefined;
  /** The smallest copy of an image that this device holds, without a download. */
  getStoredImageUri: (mediaId: string) => Promise<string | null>;
  /** As `getUri(file, 'full')`, but resolves to a signed URL while a long recording downloads. */
  getPlaybackUri: (file: MediaFile) => Promise<string | null>;
  /** The `full` variant as a file in the `FileStore`, for saving or sharing. */
  getFullFile: (file: MediaFile) => Promise<{ path: string; mime: string } | null>;
}

/** Everything that belongs to the signed-in account. It works without a network. */
export interface AccountClient extends DraftStore {
  /** Sends the session token. A 401 marks the session as expired. */
  api: ApiClient;
  user: ReadonlyStore<User>;
  /** The lower bound of `getEffectiveTime`. It is 0 until the first sync. */
  lastServerTimeMs: ReadonlyStore<number>;
  storyList: ReadonlyStore<StoryListState>;
  syncStatus: ReadonlyStore<SyncStatus>;
  /** Newest first. */
  unsavedItems: ReadonlyStore<readonly UnsavedItem[]>;
  preferences: PreferenceStore;
  media: MediaCache;
  /** Frees space for the user's own work: empties `media` and the copies of answers by link. */
  evictDownloads: () => Promise<void>;

  /** The later of the device time and the last known server time, for `hasWriteAccess`. */
  getEffectiveTime: () => number;
  /** Returns the same store for the same `storyId`. It is `loading` until `retainStory`. */
  getStoryStore: (storyId: string) => ReadonlyStore<StoryState>;
  /** Holds the story in memory until the returned function is called. */
  retainStory: (storyId: string) => () => void;
  /** Records a visit, and resolves to the latest `createdAt` that the previous one covered. */
  markStoryVisited: (storyId: string) => Promise<string | null>;
  /**
   * Validates the mutations and stores them with their uploads in one transaction. Resolves once
   * they are durable and visible. Creating a story is a commit whose first mutation creates it.
   */
  commit: (storyId: string, input: CommitInput) => Promise<void>;
  /** Restarts the retry schedule, also of failed items. Resolves after one account fetch, push and pull. */
  synchronize: () => Promise<void>;
  /** Calls `listener` when the server refuses a mutation or a file and the view is rolled back. */
  subscribeToRejections: (listener: (reason: UnsavedReason) => void) => () => void;
  /** Saves the item to `storyId` under new ids and removes it from the list, in one transaction. */
  saveUnsavedItem: (itemId: string, storyId: string) => Promise<void>;
  discardUnsavedItem: (itemId: string) => Promise<void>;
  /** Queues `feedback` durably, then tries to send it. */
  sendFeedback: (feedback: Omit<Feedback, 'id'>) => Promise<'sent' | 'queued'>;
}

export type SessionState =
  | { status: 'signedOut' }
  /** While `expired`, sync is paused and the account's data stays readable and editable. */
  | { status: 'active' | 'expired'; account: AccountClient };

export interface Client {
  /** Sends no session token. */
  api: ApiClient;
  session: ReadonlyStore<SessionState>;
  /** Of the device: they survive sign-out. */
  preferences: PreferenceStore;
  /** Drafts of pages that need no account. They survive sign-out. */
  anonymousDrafts: DraftStore;
  /** Signing in to another account keeps the previous account's database for its next sign-in. */
  signIn: (credentials: { email: string; code: string; language: Language }) => Promise<void>;
  /** Erases the account's database and files. Works offline. */
  signOut: () => Promise<void>;
  close: () => Promise<void>;
}
