import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { TOAST_AREA_STYLE, ToastOutlet } from '../overlays/toast-outlet';
import { createStyles, spacing, type ColumnWidth } from '../theme';
import { getContentColumnStyle } from './flex';
import { KeyboardFooter, KeyboardScrollView } from './keyboard';
import { PinnedArea } from './pinned-area';
import { Viewport } from './viewport';

/** The account-wide notices, such as being offline, that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** `children` are the screen's own notices. */
export function ScreenBanner({ width, children }: { width?: ColumnWidth; children?: ReactNode }) {
  return (
    <PinnedArea kind="notices">
      <View style={getContentColumnStyle(width)}>{use(ScreenBannerContext)}</View>
      {children}
    </PinnedArea>
  );
}

export interface ScreenBodyProps {
  /** False for content that scrolls by itself, such as a `List`. It then fills the screen. */
  isScrollable?: boolean;
  width?: ColumnWidth;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenBody({
  isScrollable = true,
  width,
  footer,
  bottomInset,
  isModal,
  children,
}: ScreenBodyProps & { bottomInset: number; isModal?: boolean }) {
  const styles = useStyles();
  const columnStyle = getContentColumnStyle(width);
  return (
    <>
      <ScreenBanner width={width} />
      <Viewport style={TOAST_AREA_STYLE}>
        {isScrollable ? (
          <KeyboardScrollView
            style={styles.scrollView}
            contentContainerStyle={[
              columnStyle,
              styles.content,
              { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        <KeyboardFooter>
          <ToastOutlet isModal={isModal} bottomInset={footer ? 0 : bottomInset + spacing.sm} />
        </KeyboardFooter>
      </Viewport>
      {footer ? (
        <KeyboardFooter>
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <PinnedArea kind="actions" contentStyle={[columnStyle, styles.footerContent]}>
              {footer}
            </PinnedArea>
          </View>
        </KeyboardFooter>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors, isCompact }) => ({
  scrollView: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  fixedContent: { flex: 1 },
  // Content nearly always continues under the footer of a compact window.
  footer: {
    borderTopWidth: isCompact ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  footerContent: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
}));
