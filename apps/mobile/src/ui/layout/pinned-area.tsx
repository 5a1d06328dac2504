import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

/** `actions` fits the recorder's controls on a phone in landscape. */
const MAX_HEIGHT_FRACTIONS = { notices: 0.3, actions: 0.7 };

interface PinnedAreaProps {
  kind: keyof typeof MAX_HEIGHT_FRACTIONS;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Holds what stays on screen. Beyond its fraction of the window's height, it scrolls. */
export function PinnedArea({ kind, contentStyle, children }: PinnedAreaProps) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTIONS[kind];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={{ flexGrow: 0, flexShrink: 0, maxHeight }}
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}
