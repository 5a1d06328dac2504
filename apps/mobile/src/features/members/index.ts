export { LeaveStoryRow } from './leave-story-row';
export { MembersScreen } from './members-screen';
export { TransferOwnershipRow } from './transfer-ownership';
