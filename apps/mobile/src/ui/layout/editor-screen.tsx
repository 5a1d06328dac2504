import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedMessages, useMessages } from '../../i18n';
import { Button, IconButton } from '../controls/button';
import {
  createSaveAttempt,
  FieldError,
  SaveAttemptContext,
  type SaveAttempt,
} from '../fields/field-error';
import { createStyles, FLOATING_SHADOW, radii, spacing, useIsWide } from '../theme';
import { Header } from './header';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { useGoBack } from './use-go-back';
import { usePage } from './use-page';

interface EditorScreenProps extends Omit<ScreenBodyProps, 'width'> {
  title: string;
  /** Defaults to going back, which `useLeaveGuard` intercepts. */
  onClose?: () => void;
  /** Without it there is no Save button. */
  onSave?: () => void;
  saveLabel?: string;
  isSaving?: boolean;
  isSaveDisabled?: boolean;
  /** Why the last save failed, shown above the Save button. */
  error?: string | null;
  actions?: ReactNode;
}

/** A form that fills a phone's screen, and is a centered dialog on a wide one. */
export function EditorScreen({
  title,
  onClose,
  onSave,
  saveLabel,
  isSaving,
  isSaveDisabled,
  error,
  actions,
  footer,
  isScrollable = true,
  children,
}: EditorScreenProps) {
  const t = useMessages(sharedMessages);
  const styles = useStyles();
  const isWide = useIsWide();
  // In a browser another role is another element, so a tablet's rotation would remount the form.
  const [isDialog] = useState(isWide);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const goBack = useGoBack();
  const closeEditor = onClose ?? goBack;
  const containerRef = usePage(title, closeEditor);
  const hasFooter = Boolean(error || footer || onSave);
  const [saveAttempt, setSaveAttempt] = useState<SaveAttempt | null>(null);

  return (
    <View style={[styles.backdrop, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View
        ref={containerRef}
        role={isDialog ? 'dialog' : 'main'}
        aria-label={isDialog ? title : undefined}
        style={[styles.panel, !isScrollable && styles.fullHeight]}
      >
        <Header
          title={title}
          leading={<IconButton icon={X} label={t('close')} onPress={closeEditor} />}
          actions={actions}
        />
        <ScreenBody
          isModal
          isScrollable={isScrollable}
          bottomInset={isWide ? 0 : bottom}
          footer={
            hasFooter && (
              <>
                <FieldError message={error} />
                {footer}
                {onSave && (
                  <Button
                    label={saveLabel ?? t('save')}
                    onPress={() => {
                      onSave();
                      setSaveAttempt(createSaveAttempt());
                    }}
                    isBusy={isSaving}
                    isDisabled={isSaveDisabled}
                  />
                )}
              </>
            )
          }
        >
          <SaveAttemptContext value={saveAttempt}>{children}</SaveAttemptContext>
        </ScreenBody>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: isWide ? colors.scrim : colors.background,
  },
  panel: isWide
    ? {
        width: 680,
        maxHeight: '92%',
        alignSelf: 'center',
        overflow: 'hidden',
        padding: spacing.sm,
        paddingTop: 0,
        borderRadius: radii.sheet,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.background,
        boxShadow: FLOATING_SHADOW,
      }
    : { flex: 1 },
  fullHeight: { flex: 1 },
}));
