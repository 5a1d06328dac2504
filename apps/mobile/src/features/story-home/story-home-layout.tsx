import { canAddContent } from '@storytelling/domain';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useMessages } from '../../i18n';
import { routes, useStory, useStoryId } from '../../shell';
import {
  Button,
  createStyles,
  FLOATING_SHADOW,
  getContentColumnStyle,
  PinnedTextScope,
  ScreenBanner,
  ScreenFrame,
  spacing,
  useIsWide,
} from '../../ui';
import { DraftBanner } from '../drafts';
import { ImportActivity } from '../import';
import { NotSavedBanner } from '../not-saved';
import { AddButton } from './add-button';
import { messages } from './messages';
import { StoryHeader } from './story-header';
import { StoryTabs } from './story-tabs';
import { UploadProgress } from './upload-progress';

/** In a browser an inactive tab keeps its layout and scroll offset, but leaves the focus order. */
const INACTIVE_TAB_STYLE: object | undefined = Platform.select({ web: { visibility: 'hidden' } });

const ActiveRouteContext = createContext<string | undefined>(undefined);

function TabPanel({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isActive = use(ActiveRouteContext) === routeName;
  return (
    <View role="tabpanel" style={[{ flex: 1 }, !isActive && INACTIVE_TAB_STYLE]}>
      {children}
    </View>
  );
}

function StoryFrame({ children }: { children: ReactNode }) {
  const t = useMessages(messages);
  const styles = useStyles();
  const isWide = useIsWide();
  const storyId = useStoryId();
  const subjectName = useStory((view) => view.story.subjectName);
  const canAdd = useStory((view) => canAddContent(view.actor));
  const tabs = <StoryTabs activeRouteName={use(ActiveRouteContext)} />;
  return (
    <ScreenFrame title={subjectName}>
      <View style={styles.columns}>
        {isWide && (
          <ScrollView style={styles.rail} contentContainerStyle={styles.railContent}>
            <Button
              label={t('allStories')}
              icon={ChevronLeft}
              variant="plain"
              isCompact
              style={styles.allStories}
              onPress={() => router.dismissTo(routes.stories)}
            />
            <AddButton />
            {tabs}
          </ScrollView>
        )}
        <View style={styles.fill}>
          <StoryHeader />
          <ScreenBanner />
          <PinnedTextScope>
            <NotSavedBanner />
            {canAdd && <ImportActivity />}
            <UploadProgress />
            <DraftBanner storyId={storyId} style={styles.draftBanner} />
          </PinnedTextScope>
          <View style={styles.fill}>
            {!isWide && <AddButton style={styles.floatingButton} />}
            {children}
          </View>
          {!isWide && tabs}
        </View>
      </View>
    </ScreenFrame>
  );
}

export function StoryHomeLayout() {
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false }}
      tabBar={() => null}
      layout={({ state, children }) => (
        <ActiveRouteContext value={state.routes[state.index]?.name}>
          <StoryFrame>{children}</StoryFrame>
        </ActiveRouteContext>
      )}
      screenLayout={({ route, children }) => <TabPanel routeName={route.name}>{children}</TabPanel>}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  rail: {
    width: 240,
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  railContent: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md },
  draftBanner: { ...getContentColumnStyle(), paddingBottom: spacing.sm },
  allStories: { alignSelf: 'flex-start' },
  // It precedes the tab's long list in the focus order, and is drawn above it.
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    zIndex: 1,
    boxShadow: FLOATING_SHADOW,
  },
}));
