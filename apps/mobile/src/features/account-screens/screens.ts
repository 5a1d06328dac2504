export { AlbumDetailScreen, AlbumsTab } from '../albums';
export { AskScreen } from '../ask';
export { BookScreen } from '../book';
export { EditEventScreen, EventDetailScreen, NewEventScreen } from '../events';
export { ExportScreen, ImportArchiveScreen } from '../exports';
export { FamilyTreeScreen } from '../family-tree';
export { RecentlyDeletedScreen } from '../history';
export { ImportScreen } from '../import';
export { MapTab } from '../map';
export { MembersScreen } from '../members';
export { MemoriesTab, MemoryDetailScreen } from '../memories';
export { EditMemoryScreen, NewMemoryScreen } from '../memory-editor';
export { NotSavedScreen } from '../not-saved';
export { PromptsTab } from '../prompts';
export { SearchScreen } from '../search';
export { SentQuestionsScreen } from '../sent-questions';
export {
  AboutScreen,
  ChangeEmailScreen,
  DeleteAccountScreen,
  DevicesScreen,
  FeedbackScreen,
  SettingsScreen,
} from '../settings';
export { EditStoryScreen, JoinScreen, NewStoryScreen, StoriesScreen } from '../stories';
export { StoryHomeLayout } from '../story-home';
export { StorySettingsScreen } from '../story-settings';
export { PaywallScreen } from '../subscription';
export { TimelineTab } from '../timeline';
export { ViewerScreen } from '../viewer';
export { EditScheduleScreen, NewScheduleScreen, ScheduleScreen } from '../weekly-questions';
