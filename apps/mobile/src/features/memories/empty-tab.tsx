import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { useIsStoryComplete } from '../../shell';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  getContentColumnStyle,
  LoadingState,
} from '../../ui';

/** Replaces an empty list of the open story. During the first download it shows skeletons. */
export function EmptyTab(emptyStateProps: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView
      contentContainerStyle={[
        getContentColumnStyle(),
        { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
      ]}
    >
      {useIsStoryComplete() ? <EmptyState {...emptyStateProps} /> : <LoadingState />}
    </ScrollView>
  );
}
