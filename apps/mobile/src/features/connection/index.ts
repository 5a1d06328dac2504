export { OfflineNote, OnlineButton, useIsOnline } from './online-only';
export { useRefetchOnChange } from './use-refetch-on-change';
