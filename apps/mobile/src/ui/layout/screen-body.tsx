import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, PinnedTextScope, spacing, type ColumnWidth } from '../theme';
import { getContentColumnStyle } from './flex';
import { KeyboardFooter, KeyboardScrollView } from './keyboard';

/** The account-wide notices, such as being offline, that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function ScreenBanner({ width }: { width?: ColumnWidth }) {
  return (
    <View style={getContentColumnStyle(width)}>
      <PinnedTextScope>{use(ScreenBannerContext)}</PinnedTextScope>
    </View>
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
  children,
}: ScreenBodyProps & { bottomInset: number }) {
  const styles = useStyles();
  const columnStyle = getContentColumnStyle(width);
  return (
    <>
      <ScreenBanner width={width} />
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
      {footer ? (
        <KeyboardFooter>
          <View style={[columnStyle, styles.footer, { paddingBottom: spacing.lg + bottomInset }]}>
            <PinnedTextScope>{footer}</PinnedTextScope>
          </View>
        </KeyboardFooter>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.md, backgroundColor: colors.background },
}));
