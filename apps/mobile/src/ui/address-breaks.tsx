import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';

const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Lets each e-mail address that is longer than `maxLineLength` wrap at its punctuation. A shorter one
 * moves to the next line whole. Copied text stays unchanged.
 */
export function addAddressBreaks(
  text: string,
  maxLineLength: number,
  isSelectable: boolean,
): ReactNode {
  if (!text.includes('@')) return text;
  const markedText = text.replace(/\S+/g, (word) =>
    word.includes('@') && word.length > maxLineLength
      ? word.replace(/[@._+](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`)
      : word,
  );
  if (markedText === text) return text;
  if (Platform.OS !== 'web') return isSelectable ? text : markedText;
  return markedText.split(ZERO_WIDTH_SPACE).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <wbr />}
      {segment}
    </Fragment>
  ));
}
