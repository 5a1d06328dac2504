import { SECOND_MS } from '@storytelling/domain';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedMessages, useMessages } from '../../i18n';
import { Touchable } from '../controls/touchable';
import { useLiveRegion } from '../feedback/use-live-region';
import { getCircleStyle, Icon } from '../icon';
import { Row } from '../layout/flex';
import { PinnedArea } from '../layout/pinned-area';
import { Text } from '../text';
import { createStyles, FLOATING_SHADOW, MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { Entrance } from './entrance';

const TOAST_DURATION_MS = 6 * SECOND_MS;
const ACTION_TOAST_DURATION_MS = 15 * SECOND_MS;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Has no timeout. */
  isPersistent?: boolean;
}

type ShowToast = Dispatch<SetStateAction<Toast | null>>;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const t = useMessages(sharedMessages);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const liveRegionProps = useLiveRegion(toast?.message);

  useEffect(() => {
    if (!toast || toast.isPersistent) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View {...liveRegionProps} style={[styles.region, { marginBottom: bottom }]}>
        {toast && (
          <Entrance key={toast.message} style={styles.toast}>
            <View style={styles.message}>
              <PinnedArea kind="notices">
                <Text color="background">{toast.message}</Text>
              </PinnedArea>
            </View>
            <Row gap="none">
              {toast.action && (
                <Touchable
                  label={toast.action.label}
                  overlayColor="background"
                  style={styles.action}
                  onPress={() => {
                    setToast(null);
                    toast.action?.onPress();
                  }}
                >
                  <Text variant="label" color="background" style={styles.actionLabel}>
                    {toast.action.label}
                  </Text>
                </Touchable>
              )}
              <Touchable
                label={t('dismiss')}
                overlayColor="background"
                style={getCircleStyle(MIN_TARGET_SIZE)}
                onPress={() => setToast(null)}
              >
                <Icon icon={X} color="background" size={20} />
              </Touchable>
            </Row>
          </Entrance>
        )}
      </View>
    </ToastContext>
  );
}

/**
 * Returns `showToast`. A toast is announced, replaces the previous one and outlives its screen.
 * Null dismisses it.
 */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

const useStyles = createStyles(({ colors, isWide, textScale }) => ({
  // On a phone it clears the tab bar and the Add button.
  region: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: isWide ? spacing.xxl : 140 + 16 * textScale,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130 * textScale,
    padding: spacing.md,
    paddingRight: 0,
  },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
