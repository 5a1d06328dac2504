import { canAddContent } from '@storytelling/domain';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, memo, use, useState, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useMessages } from '../../i18n';
import { PausableStoryScope, routes, useStory, useStoryId } from '../../shell';
import {
  Button,
  createStyles,
  FLOATING_SHADOW,
  getContentColumnStyle,
  ScreenBanner,
  ScreenFrame,
  spacing,
  ToastOutlet,
  useIsWide,
  useTheme,
} from '../../ui';
import { DraftBanner } from '../drafts';
import { ImportActivity } from '../import';
import { SelectionListenerContext } from '../memories';
import { NotSavedBanner } from '../not-saved';
import { AddButton, AddChooserProvider } from './add-button';
import { messages } from './messages';
import { StoryHeader } from './story-header';
import { StoryTabs } from './story-tabs';
import { UploadProgress } from './upload-progress';

/** In a browser an inactive tab keeps its layout and scroll offset, but leaves the focus order. */
const INACTIVE_TAB_STYLE: object | undefined = Platform.select({ web: { visibility: 'hidden' } });

/** The window height that fits the suggested prompt above the Add button, at a text scale of 1. */
const MIN_HEIGHT_FOR_PROMPT = 720;

const ActiveRouteContext = createContext<string | undefined>(undefined);

function TabPanel({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isActive = use(ActiveRouteContext) === routeName;
  return (
    <View role="tabpanel" style={[{ flex: 1 }, !isActive && INACTIVE_TAB_STYLE]}>
      <PausableStoryScope isPaused={!isActive}>{children}</PausableStoryScope>
    </View>
  );
}

/** The floating Add button, and the toasts above and beside it. */
function TabFooter({ isSelecting }: { isSelecting: boolean }) {
  const styles = useStyles();
  const { isWide, textScale } = useTheme();
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_PROMPT * textScale;
  const hasButton = !isWide && !isSelecting && !(isShort && use(ActiveRouteContext) === 'prompts');
  const [buttonHeight, setButtonHeight] = useState(0);
  return (
    <>
      <View
        style={styles.buttonFrame}
        onLayout={({ nativeEvent }) => setButtonHeight(nativeEvent.layout.height)}
      >
        {hasButton && <AddButton style={styles.floatingButton} />}
      </View>
      <ToastOutlet
        buttonHeight={buttonHeight}
        bottomInset={buttonHeight > 0 ? buttonHeight + spacing.lg : 0}
      />
    </>
  );
}

const StoryBanners = memo(function StoryBanners({ isSelecting }: { isSelecting: boolean }) {
  const styles = useStyles();
  const storyId = useStoryId();
  const canAdd = useStory((view) => canAddContent(view.actor));
  return (
    <ScreenBanner>
      <NotSavedBanner />
      {canAdd && <ImportActivity />}
      <UploadProgress />
      {!isSelecting && <DraftBanner storyId={storyId} style={styles.draftBanner} />}
    </ScreenBanner>
  );
});

function StoryFrame({ children }: { children: ReactNode }) {
  const t = useMessages(messages);
  const styles = useStyles();
  const isWide = useIsWide();
  const subjectName = useStory((view) => view.story.subjectName);
  const activeRouteName = use(ActiveRouteContext);
  const [isFeedSelecting, setIsFeedSelecting] = useState(false);
  // The selection bar needs the room, and the Add button would cover the checkboxes.
  const isSelecting = isFeedSelecting && activeRouteName === 'memories';
  const tabs = <StoryTabs activeRouteName={activeRouteName} />;
  return (
    <ScreenFrame title={subjectName}>
      <AddChooserProvider>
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
            <StoryBanners isSelecting={isSelecting} />
            <View style={styles.reversedColumn}>
              {!isWide && tabs}
              <View style={styles.reversedColumn}>
                <TabFooter isSelecting={isSelecting} />
                <SelectionListenerContext value={setIsFeedSelecting}>
                  {children}
                </SelectionListenerContext>
              </View>
            </View>
          </View>
        </View>
      </AddChooserProvider>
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
  // The tab bar, the Add button and the toasts precede the tab's long list in the focus order.
  reversedColumn: { flex: 1, flexDirection: 'column-reverse', overflow: 'hidden' },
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
  buttonFrame: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, zIndex: 1 },
  floatingButton: { boxShadow: FLOATING_SHADOW },
}));
