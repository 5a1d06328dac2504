export { OfflineNote, OnlineButton, useIsOnline } from './online-only';
export { RevokeButton } from './revoke-button';
export { useRefetchOnChange } from './use-refetch-on-change';
