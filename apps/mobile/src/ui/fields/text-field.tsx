import { countCodePoints } from '@storytelling/domain';
import { useId, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { defineMessages, useLocale, useMessages } from '../../i18n';
import { Icon, type IconComponent } from '../icon';
import { Column } from '../layout/flex';
import { Text } from '../text';
import { createStyles, getTextStyle, radii, useTheme, type TextVariant } from '../theme';
import { FieldError } from './field-error';

const COUNTER_THRESHOLD = 0.8;
const INPUT_PADDING = 14;
/** A phone's multiline input grows with its text by itself. */
const GROWING_STYLE: object | undefined = Platform.select({ web: { fieldSizing: 'content' } });
/** A browser would cut a long placeholder or value in the middle of a letter. */
const ELLIPSIS_STYLE: object | undefined = Platform.select({ web: { textOverflow: 'ellipsis' } });

const messages = defineMessages('textField', {
  en: {
    counter: '{{count}} of {{limit}}',
    tooLong_one: 'This is {{count}} character too long. Please shorten it.',
    tooLong_other: 'This is {{count}} characters too long. Please shorten it.',
  },
  es: {
    counter: '{{count}} de {{limit}}',
    tooLong_one: 'Sobra {{count}} carácter. Acorta el texto.',
    tooLong_other: 'Sobran {{count}} caracteres. Acorta el texto.',
  },
});

/** A browser starts a textarea's caret before its text, where typing would precede a draft. */
function moveCaretToEnd(target: unknown): void {
  const textarea = target as { value: string; selectionStart: number; selectionEnd: number };
  if (textarea.selectionEnd === 0) textarea.selectionStart = textarea.value.length;
}

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. Longer text is flagged and never cut; the form must refuse to save it. */
  maxLength?: number;
  /** Shown under the input while there is no error. */
  hint?: ReactNode;
  error?: string | null;
  variant?: TextVariant;
  /** The initial height of a `multiline` field, which grows with its text. */
  minLineCount?: number;
  icon?: IconComponent;
  /** A control inside the frame, such as a clear button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  maxLength = Infinity,
  hint,
  error,
  variant = 'body',
  minLineCount = 3,
  icon,
  trailing,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps) {
  const t = useMessages(messages);
  const { formatNumber } = useLocale();
  const { colors, isNarrow, textScale } = useTheme();
  const styles = useStyles();
  const descriptionId = useId();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  const [isFocused, setIsFocused] = useState(false);
  const wasFocusedRef = useRef(false);

  const length = countCodePoints(inputProps.value.trim());
  const shownError = length > maxLength ? t('tooLong', { count: length - maxLength }) : error;
  const textStyle = getTextStyle(variant, textScale);
  const minHeight =
    (inputProps.multiline ? minLineCount : 1) * textStyle.lineHeight + 2 * INPUT_PADDING;
  const ringColor = shownError ? colors.danger : isFocused ? colors.text : null;

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="captionStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          ringColor !== null && { borderColor: ringColor },
          isFocused && { boxShadow: `0 0 0 1.5px ${ringColor}` },
        ]}
      >
        {icon && !isNarrow && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textMuted" size={22} />
          </View>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(shownError)}
          aria-describedby={shownError || hint ? descriptionId : undefined}
          allowFontScaling={false}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            if (Platform.OS === 'web' && inputProps.multiline && !wasFocusedRef.current)
              moveCaretToEnd(event.target);
            wasFocusedRef.current = true;
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            textStyle,
            { minHeight },
            inputProps.multiline ? [styles.multiline, GROWING_STYLE] : ELLIPSIS_STYLE,
          ]}
        />
        {trailing}
      </View>
      {shownError || hint ? (
        <View id={descriptionId}>
          <FieldError message={shownError} focusControl={() => inputRef.current?.focus()} />
          {!shownError &&
            (typeof hint === 'string' ? (
              <Text variant="caption" color="textMuted">
                {hint}
              </Text>
            ) : (
              hint
            ))}
        </View>
      ) : null}
      {length >= maxLength * COUNTER_THRESHOLD && (
        <Text variant="caption" color={length > maxLength ? 'danger' : 'textMuted'} align="right">
          {t('counter', { count: length, limit: formatNumber(maxLength) })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  icon: { paddingLeft: INPUT_PADDING },
  // The frame draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    padding: INPUT_PADDING,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
}));
