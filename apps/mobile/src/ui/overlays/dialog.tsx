import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedMessages, useMessages } from '../../i18n';
import { IconButton } from '../controls/button';
import { Row } from '../layout/flex';
import { KeyboardAvoidingArea } from '../layout/keyboard';
import { PinnedArea } from '../layout/pinned-area';
import { Viewport } from '../layout/viewport';
import { Text } from '../text';
import {
  createStyles,
  FLOATING_SHADOW,
  MAX_PINNED_TEXT_SCALE,
  radii,
  spacing,
  useIsWide,
} from '../theme';
import { Entrance } from './entrance';
import { Overlay } from './overlay';
import { TOAST_AREA_STYLE, ToastOutlet } from './toast-outlet';

/** Closes an overlay on a press outside it. It is no focus stop: Escape and Close do the same. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}

interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Called on iOS once the dialog has left the screen, and another can be presented. */
  onDismiss?: () => void;
  /** Buttons, pinned under the content. */
  footer?: ReactNode;
  /** False for a `List`: the dialog then takes its full height. */
  isScrollable?: boolean;
  /** Identifies a step. A new value shows the content from its top. */
  contentKey?: string;
  children?: ReactNode;
}

/** A bottom sheet on a phone, and a centered dialog on a wide screen. */
export function Dialog({
  isOpen,
  title,
  onClose,
  onDismiss,
  footer,
  isScrollable = true,
  contentKey,
  children,
}: DialogProps) {
  const t = useMessages(sharedMessages);
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      isDialog
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingArea style={[styles.scrim, { paddingTop: top }]}>
        <Backdrop onPress={onClose} />
        <Entrance
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            !isScrollable && styles.fullHeight,
            !isWide && { paddingBottom: bottom },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text
              variant="title"
              headingLevel={2}
              numberOfLines={4}
              maxScale={MAX_PINNED_TEXT_SCALE}
            >
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <Viewport style={TOAST_AREA_STYLE}>
            {isScrollable ? (
              <ScrollView
                key={contentKey}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fullHeight}>{children}</View>
            )}
            <ToastOutlet isModal />
          </Viewport>
          {footer ? (
            <PinnedArea kind="actions" contentStyle={styles.footer}>
              {footer}
            </PinnedArea>
          ) : null}
        </Entrance>
      </KeyboardAvoidingArea>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, isCompact, isWide }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: isWide ? 'center' : 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '92%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
    ...(isWide && {
      padding: spacing.sm,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
    }),
  },
  fullHeight: { flex: 1 },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: isCompact ? spacing.md : spacing.sm,
    borderTopWidth: isCompact ? 1 : 0,
    borderColor: colors.border,
  },
}));
