import { useCallback, useRef, type ReactNode } from 'react';
import type { ScrollViewProps, View, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RevealViewContext } from './use-scroll-into-view';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room between the caret and the keyboard for the pinned footer and the field's message. */
const CARET_CLEARANCE = 140;

export function KeyboardScrollView(props: Omit<ScrollViewProps, 'onScroll'>) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffsetRef = useRef(0);
  const revealView = useCallback((view: View) => {
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_left, frameTop, _width, frameHeight) => {
      view.measureInWindow((_viewLeft, top, _viewWidth, height) => {
        // The footer rises with the keyboard, so together they cover the keyboard's height.
        const coveredHeight = KeyboardController.isVisible()
          ? KeyboardController.state().height
          : 0;
        const overflow = top + height - (frameTop + frameHeight - coveredHeight);
        // A view taller than the visible area shows its top.
        const distance = Math.min(Math.max(overflow, 0), top - frameTop);
        if (distance !== 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
      });
    });
  }, []);
  return (
    <RevealViewContext value={revealView}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        {...props}
      />
    </RevealViewContext>
  );
}

export function KeyboardFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

export function KeyboardAvoidingArea(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
