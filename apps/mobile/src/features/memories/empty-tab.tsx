import { canAddContent } from '@storytelling/domain';
import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { useIsStoryComplete, useStory } from '../../shell';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  getContentColumnStyle,
  LoadingState,
  spacing,
  useHasToast,
  useIsWide,
} from '../../ui';

interface EmptyTabProps extends ComponentProps<typeof EmptyState> {
  /** False on a screen outside the tabs. */
  hasAddButton?: boolean;
}

/** Replaces an empty list of the open story. During the first download it shows skeletons. */
export function EmptyTab({ hasAddButton = true, ...emptyStateProps }: EmptyTabProps) {
  const isWide = useIsWide();
  const hasToast = useHasToast();
  const canAdd = useStory((view) => canAddContent(view.actor));
  // The viewport ends above the floating Add button, which would cover the state's own buttons.
  const marginBottom =
    hasAddButton && canAdd && !isWide && !hasToast ? FLOATING_BUTTON_CLEARANCE - spacing.xl : 0;
  return (
    <ScrollView
      style={{ marginBottom }}
      contentContainerStyle={[getContentColumnStyle(), { flexGrow: 1 }]}
    >
      {useIsStoryComplete() ? <EmptyState {...emptyStateProps} /> : <LoadingState />}
    </ScrollView>
  );
}
