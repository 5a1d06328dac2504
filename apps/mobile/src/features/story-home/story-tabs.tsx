import { router } from 'expo-router';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Milestone from 'lucide-react-native/icons/milestone';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../i18n';
import { routes, useStoryId } from '../../shell';
import {
  createStyles,
  Icon,
  MAX_PINNED_TEXT_SCALE,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  Text,
  Touchable,
  useIsWide,
} from '../../ui';
import { messages } from './messages';

const TABS = [
  { name: 'timeline', icon: Milestone },
  { name: 'memories', icon: BookHeart },
  { name: 'albums', icon: Images },
  { name: 'map', icon: MapIcon },
  { name: 'prompts', icon: MessageCircleQuestionMark },
] as const;

/** The window width that fits the five labels of the longest language at a text scale of 1. */
const TAB_BAR_BASE_WIDTH = 345;

type TabProps = (typeof TABS)[number] & { isActive: boolean };

const Tab = memo(function Tab({ name, icon, isActive }: TabProps) {
  const label = useMessages(messages)(`tab.${name}`);
  const styles = useStyles();
  const storyId = useStoryId();
  const isWide = useIsWide();
  const maxScale = Math.min(
    MAX_PINNED_TEXT_SCALE,
    useWindowDimensions().width / TAB_BAR_BASE_WIDTH,
  );
  const [variant, activeVariant] = isWide
    ? (['body', 'label'] as const)
    : (['small', 'smallStrong'] as const);
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      onPress={() => router.navigate(routes[name](storyId))}
      style={isWide ? [styles.railTab, isActive && styles.activeRailTab] : styles.barTab}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant={isActive ? activeVariant : variant}
        color={color}
        maxScale={maxScale}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** A bottom bar, or the side rail's list on a wide screen. */
export function StoryTabs({ activeRouteName }: { activeRouteName: string | undefined }) {
  const t = useMessages(messages);
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const activeTab = TABS.find(({ name }) => activeRouteName?.startsWith(name)) ?? TABS[0];
  return (
    <View
      role="tablist"
      aria-label={t('sections')}
      style={isWide ? styles.rail : [styles.bar, { paddingBottom: bottom }]}
    >
      {TABS.map((tab) => (
        <Tab key={tab.name} {...tab} isActive={tab === activeTab} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    outlineOffset: -4,
  },
  rail: { gap: spacing.xs },
  railTab: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  activeRailTab: { backgroundColor: colors.accentSurface },
}));
