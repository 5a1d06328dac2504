import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { sharedMessages, useMessages } from '../../i18n';
import { Button } from '../controls/button';
import { Touchable } from '../controls/touchable';
import { useLiveRegion } from '../feedback/use-live-region';
import { getCircleStyle, Icon } from '../icon';
import { getContentColumnStyle, Row } from '../layout/flex';
import { PinnedArea } from '../layout/pinned-area';
import { Text } from '../text';
import {
  createStyles,
  MAX_PINNED_TEXT_SCALE,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '../theme';
import { Entrance } from './entrance';
import { useToastStore, type Toast } from './toast';

/** A screen reader ignores a message that appears together with its live region. */
const ACTIVATION_DELAY_MS = 100;

/** For the parent of content and an outlet. In a short window it yields to the footer under it. */
export const TOAST_AREA_STYLE: ViewStyle = {
  flexGrow: 1,
  flexShrink: 1,
  justifyContent: 'flex-end',
  overflow: 'hidden',
};

/** Without `onDismiss` it stays on screen, so it takes one line, like a toolbar. */
function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss?: () => void }) {
  const t = useMessages(sharedMessages);
  const styles = useStyles();
  const { message, action } = toast;
  const textProps = !onDismiss && { numberOfLines: 1, maxScale: MAX_PINNED_TEXT_SCALE };
  return (
    <View style={styles.toast}>
      <View style={[styles.message, onDismiss && styles.wrappingMessage]}>
        <PinnedArea kind="notices">
          <Text color="background" {...textProps}>
            {message}
          </Text>
        </PinnedArea>
      </View>
      <Row gap="none">
        {action && (
          <Touchable
            label={action.label}
            overlayColor="background"
            style={styles.action}
            onPress={() => {
              onDismiss?.();
              action.onPress();
            }}
          >
            <Text variant="label" color="background" style={styles.actionLabel} {...textProps}>
              {action.label}
            </Text>
          </Touchable>
        )}
        {onDismiss && (
          <Touchable
            label={t('dismiss')}
            overlayColor="background"
            style={getCircleStyle(MIN_TARGET_SIZE)}
            onPress={onDismiss}
          >
            <Icon icon={X} color="background" size={20} />
          </Touchable>
        )}
      </Row>
    </View>
  );
}

interface ToastOutletProps {
  /** In an editor or a dialog, where an earlier toast would seem to be about its content. */
  isModal?: boolean;
  /** In pixels, kept free under a toast. */
  bottomInset?: number;
  /** Of a button at the right end of `bottomInset`. The persistent toast's action goes beside it. */
  buttonHeight?: number;
}

/** Lays out the toasts under the content of a screen or a dialog, so that they cover nothing. */
export function ToastOutlet({
  isModal = false,
  bottomInset = 0,
  buttonHeight = 0,
}: ToastOutletProps) {
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const store = useToastStore();
  const id = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isModal) store.showToast(null);
  }, [store, isModal]);
  useEffect(() => {
    if (!isFocused) return;
    const activateOutlet = () =>
      store.setState(({ outletIds }) => ({
        outletIds: isModal ? [...outletIds, id] : [id, ...outletIds],
      }));
    const timer = setTimeout(activateOutlet, ACTIVATION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      store.setState(({ outletIds }) => ({ outletIds: outletIds.filter((other) => other !== id) }));
    };
  }, [store, id, isFocused, isModal]);

  const toast = useStore(store, ({ outletIds, toasts }) => {
    const latestToast = outletIds.at(-1) === id ? toasts.at(-1) : undefined;
    return isModal && latestToast?.isUndo ? undefined : latestToast;
  });
  const persistentToast = useStore(store, (state) =>
    state.outletIds.at(-1) === id ? state.persistentToast : null,
  );
  const message = (toast ?? persistentToast)?.message;
  const rowAction = buttonHeight > 0 && !isNarrow ? persistentToast?.action : undefined;
  const marginBottom = rowAction ? bottomInset - buttonHeight - spacing.sm : bottomInset;
  return (
    <View
      {...useLiveRegion(message)}
      style={message !== undefined && [styles.region, { marginBottom }]}
    >
      {toast && (
        <Entrance key={toast.message}>
          <ToastView toast={toast} onDismiss={() => store.dismissToast(toast)} />
        </Entrance>
      )}
      {rowAction ? (
        <Button
          {...rowAction}
          variant="secondary"
          style={{ alignSelf: 'flex-start', minHeight: buttonHeight }}
        />
      ) : (
        persistentToast && <ToastView toast={persistentToast} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, textScale }) => ({
  region: { ...getContentColumnStyle(), gap: spacing.sm, paddingVertical: spacing.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  wrappingMessage: { flexBasis: 130 * textScale },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
