import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { addAddressBreaks } from './address-breaks';
import { createStaticStyle } from './static-style';
import { getTextStyle, MAX_TEXT_SCALE, useTheme, type ColorName, type TextVariant } from './theme';

const BALANCED_STYLE: object | undefined = Platform.select({ web: { textWrapStyle: 'balance' } });

/** Approximately how many characters of body text fit on a line of a list row. */
const MAX_LINE_LENGTHS = { narrow: 12, compact: 20, regular: 28 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Makes the text a heading for screen readers. A screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
  /** Limits the growth of text in bars of a fixed width. */
  maxScale?: number;
}

const getStyle = createStaticStyle(
  (variant: TextVariant, textScale: number, color: string, align: TextProps['align']) => ({
    ...getTextStyle(variant, textScale),
    ...(align === 'center' && BALANCED_STYLE),
    color,
    textAlign: align,
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
  }),
);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  maxScale = MAX_TEXT_SCALE,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors, isCompact, isNarrow, textScale } = useTheme();
  const fittedVariant = isNarrow && variant === 'display' ? 'title' : variant;
  const maxLineLength = MAX_LINE_LENGTHS[isNarrow ? 'narrow' : isCompact ? 'compact' : 'regular'];
  return (
    <NativeText
      // `textScale` already includes the system text size.
      allowFontScaling={false}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[getStyle(fittedVariant, Math.min(textScale, maxScale), colors[color], align), style]}
    >
      {typeof children === 'string'
        ? addAddressBreaks(children, maxLineLength, textProps.selectable ?? false)
        : children}
    </NativeText>
  );
}
