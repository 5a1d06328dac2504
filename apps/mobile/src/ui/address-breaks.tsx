import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';

const ZERO_WIDTH_SPACE = '\u200B';

/** Lets each e-mail address in `text` wrap at its punctuation. Copied text stays unchanged. */
export function addAddressBreaks(text: string, isSelectable: boolean): ReactNode {
  if (!text.includes('@')) return text;
  const markedText = text.replace(/\S+/g, (word) =>
    word.includes('@') ? word.replace(/[@._+](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`) : word,
  );
  if (Platform.OS !== 'web') return isSelectable ? text : markedText;
  return markedText.split(ZERO_WIDTH_SPACE).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <wbr />}
      {segment}
    </Fragment>
  ));
}
