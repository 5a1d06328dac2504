import type {
  ApiClient,
  ClientServices,
  FileSource,
  LocalFile,
  ReadonlyStore,
} from '@storytelling/client';
import type { PhotoMetadata, RotationDegrees } from '@storytelling/domain';
import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PlaceSearch } from './map/place-search';
import type { EntitlementService } from './purchases/types';

export type { PlaceSearch };

export type Unsubscribe = () => void;

export interface Recording extends LocalFile {
  durationSec: number;
}

/** `interrupted`: the system or another tab ended the recording, or the microphone went away. */
export type RecordingStopReason =
  'requested' | 'durationLimit' | 'interrupted' | 'storageFull' | 'writeFailed';

export interface RecordingResult {
  path: string;
  reason: RecordingStopReason;
  /** Null when no audio was stored. */
  recording: Recording | null;
}

export interface RecorderState {
  /**
   * `interrupted` is a pause by the system, such as during a call. `resumeRecording` ends both.
   * While `silenced`, the recording goes on but receives no signal from the microphone.
   */
  status: 'idle' | 'starting' | 'recording' | 'silenced' | 'paused' | 'interrupted' | 'stopping';
  /** Null while `idle`. */
  path: string | null;
  /** Excludes pauses. */
  durationSec: number;
  /** Input level from 0 to 1, updated about 10 times a second. */
  level: number;
}

export interface Recorder {
  /** The media type of the files that this recorder writes. */
  mime: string;
  state: ReadonlyStore<RecorderState>;
  /**
   * Records to the `FileStore` path `path`, durably as it goes. Request the microphone permission
   * first. Rejects when the microphone cannot be opened or the status is not `idle`.
   */
  startRecording: (path: string) => Promise<void>;
  pauseRecording: () => void;
  resumeRecording: () => void;
  /** Resolves to null when the status is `idle`. */
  stopRecording: (reason?: RecordingStopReason) => Promise<RecordingResult | null>;
  /** Calls `listener` once for each recording that ends, whatever the reason. */
  subscribeToResults: (listener: (result: RecordingResult) => void) => Unsubscribe;
  /** Returns what a finished or killed recording left at `path`, or null if it holds no audio. */
  recoverRecording: (path: string) => Promise<Recording | null>;
}

interface AudioTrack {
  /** Identifies the track in `PlayerState`, such as a media file's id or a path. */
  id: string;
  uri: string;
  /** Used while the file itself states no duration. */
  durationSec: number | null;
}

export interface PlayerState {
  trackId: string | null;
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
  durationSec: number | null;
}

/** Plays one track at a time. A failure is reported through `state`. */
export interface Player {
  state: ReadonlyStore<PlayerState>;
  /** Without `startSec`, resumes `track` if it is the paused one, and else starts at 0. */
  playTrack: (track: AudioTrack, startSec?: number) => void;
  pausePlayback: () => void;
  seekTo: (positionSec: number) => void;
  stopPlayback: () => void;
}

/** A file outside app-owned storage. Nothing is read until `readBytes` is called. */
export interface PickedFile {
  name: string;
  size: number;
  source: FileSource;
  /** A photo taken in the app is often of an old print, so `preparePhoto` gives it no date. */
  isCameraCapture?: boolean;
  /** Reads the bytes from `start` (default 0) up to `end` (default `size`), exclusive. */
  readBytes: (start?: number, end?: number) => Promise<Uint8Array<ArrayBuffer>>;
}

export interface PreparedPhoto {
  /** An upright, bounded JPEG without metadata, or the picked file if the device cannot decode it. */
  source: FileSource;
  mime: string;
  /** Null when the device cannot decode the file. */
  width: number | null;
  height: number | null;
  /** Of the picked file, for finding duplicates. */
  sourceSha256: string;
  metadata: PhotoMetadata;
}

export type PhotoFailureReason = 'empty' | 'corrupt' | 'unsupported' | 'tooLarge' | 'multiplePages';

export type PreparePhotoResult =
  { ok: true; photo: PreparedPhoto } | { ok: false; reason: PhotoFailureReason };

export interface PhotoService {
  /** Resolves to [] on cancel. Not every picker enforces `selectionLimit`: check the count. */
  pickPhotos: (selectionLimit: number) => Promise<PickedFile[]>;
  /** Limits its own concurrency. Import each result before preparing many more. */
  preparePhoto: (file: PickedFile) => Promise<PreparePhotoResult>;
}

export interface CameraPreviewHandle {
  capturePhoto: () => Promise<PickedFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Called when `capturePhoto` can be called. */
  onReady: () => void;
  onError: (reason: 'denied' | 'unavailable') => void;
}

/** Request the camera permission and save the draft first: Android can end the app meanwhile. */
export type Camera =
  /** Phones open the system's screens, which resolve to null or [] on cancel. */
  | {
      kind: 'system';
      takePhoto: () => Promise<PickedFile | null>;
      scanDocument: (maxPageCount: number) => Promise<PickedFile[]>;
    }
  /** In a browser the app draws its own screen around a live preview. */
  | { kind: 'preview'; Preview: ComponentType<CameraPreviewProps> };

export type FileKind = 'image' | 'audio' | 'pdf' | 'gedcom' | 'zip';

export interface FileDropListener {
  onDragChange: (isDragging: boolean) => void;
  /** Directories are expanded recursively, without hidden and system files. */
  onDrop: (files: PickedFile[]) => void;
}

/** The pickers resolve to [] on cancel. */
export interface FilePicker {
  pickFiles: (kinds: readonly FileKind[], options: { multiple: boolean }) => Promise<PickedFile[]>;
  /** Lists the chosen directory recursively, without hidden and system files. */
  pickDirectory: () => Promise<PickedFile[]>;
  /** Receives files dropped anywhere in the window; the latest listener wins. Null on phones. */
  subscribeToDrops: ((listener: FileDropListener) => Unsubscribe) | null;
}

export type DevicePermission = 'camera' | 'microphone' | 'photos' | 'location';

/** `unavailable`: the device has no such hardware, or the browser does not expose it. */
export type DevicePermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PermissionService {
  getStatus: (permission: DevicePermission) => Promise<DevicePermissionStatus>;
  /** Shows the system's prompt only if it is needed. */
  requestPermission: (permission: DevicePermission) => Promise<DevicePermissionStatus>;
  /** Null in a browser, where a page cannot open the settings. */
  openSettings: (() => Promise<void>) | null;
}

export interface LocationService {
  /** Request the location permission first. Resolves to null when no position is found in time. */
  getCurrentPosition: () => Promise<{ latitude: number; longitude: number } | null>;
}

export interface SharedFile {
  /** In the `FileStore`. */
  path: string;
  mime: string;
  /** With its extension. Characters that file systems refuse are replaced. */
  fileName: string;
  /** Rotates the copy. Only for a JPEG. */
  rotationDegrees?: RotationDegrees;
}

export interface SharingService {
  /** `text` may contain a link. Without a share sheet it is copied to the clipboard. */
  shareText: (text: string) => Promise<'shared' | 'copied' | 'cancelled'>;
  /** Opens the share sheet, or saves the file where there is none. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** A download in a browser; on phones the share sheet, which offers to save. */
  saveFile: (file: SharedFile) => Promise<void>;
  /** As `saveFile` for a file on the server, without holding it in memory. */
  downloadUrl: (url: string, file: Omit<SharedFile, 'path'>) => Promise<void>;
}

export interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export interface SpeechService {
  /** `language` is a BCP 47 tag. Resolves when the speech ends, is stopped or cannot start. */
  speakText: (text: string, language: string) => Promise<void>;
  stopSpeaking: () => void;
}

type LifecycleEvent = 'reconnect' | 'disconnect' | 'foreground' | 'background';

export interface LifecycleService {
  /** Network events are reasons to try a request, never proof that one would fail. */
  subscribeToEvents: (listener: (event: LifecycleEvent) => void) => Unsubscribe;
}

/** This running copy of the app. A phone has one; a browser has one in each tab. */
export interface AppInstance {
  /** `superseded` while another tab holds the database. `openDatabase` waits meanwhile. */
  state: ReadonlyStore<'active' | 'superseded'>;
  /** True once a newer web app is downloaded. It runs from the next page load on. */
  isUpdateAvailable: ReadonlyStore<boolean>;
  /** Reloads the page, which takes over from any other tab and applies a downloaded update. */
  activate: () => void;
  /** Reloads the page after its pending writes, unless the page could not be fetched again. */
  reloadIfReachable: () => Promise<void>;
}

export interface PlatformServices extends ClientServices {
  recorder: Recorder;
  player: Player;
  photos: PhotoService;
  camera: Camera;
  filePicker: FilePicker;
  permissions: PermissionService;
  location: LocationService;
  sharing: SharingService;
  clipboard: ClipboardService;
  speech: SpeechService;
  lifecycle: LifecycleService;
  instance: AppInstance;
  entitlements: EntitlementService;
  /** Called with the signed-in account's API client. */
  createPlaceSearch: (api: ApiClient) => PlaceSearch;
}
