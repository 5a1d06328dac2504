export { useAccount, useSyncStatus, useUser } from './account/account-context';
export * from './account/use-endpoint';
export * from './account/use-require-write-access';
export * from './app-version';
export * from './forms/local-file-schema';
export * from './forms/unload-guard';
export * from './forms/use-action';
export * from './forms/use-confirmed-action';
export * from './forms/use-draft';
export * from './forms/use-leave-guard';
export * from './media/local-image';
export * from './media/media-image';
export { useMediaUnavailableReason } from './media/media-notice';
export * from './media/use-media-uri';
export * from './navigation/lazy-screen';
export * from './navigation/not-found-screen';
export * from './navigation/root-layout';
export * from './navigation/routes';
export * from './preferences';
export { useClient, useServices, useSession, type AppServices } from './services';
export * from './story/pausable-story-scope';
export {
  useCommit,
  useIsNew,
  useIsStoryComplete,
  useStory,
  useStoryId,
  useViewGetter,
} from './story/story-context';
export * from './story/story-layout';
export * from './story/use-member-name';
export * from './sync/sync-badge';
export * from './sync/use-synchronize';
export * from './use-pausable-store';
