export { EarlierVersions, useEarlierVersions } from './earlier-versions';
export { ExpandableText } from './expandable-text';
export { RecentlyDeletedScreen } from './recently-deleted-screen';
export { useItemKind } from './use-item-kind';
