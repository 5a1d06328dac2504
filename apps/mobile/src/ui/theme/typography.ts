import { Platform } from 'react-native';
import type { FONT_ASSETS } from './font-assets';

function defineVariant(font: keyof typeof FONT_ASSETS, fontSize: number, lineHeight: number) {
  const fallbacks = font.startsWith('Inter') ? 'system-ui, sans-serif' : 'Georgia, serif';
  return {
    fontFamily: Platform.OS === 'web' ? `${font}, ${fallbacks}` : font,
    fontSize,
    lineHeight,
  };
}

const TEXT_VARIANTS = {
  display: defineVariant('Literata_600SemiBold', 32, 40),
  title: defineVariant('Literata_600SemiBold', 22, 28),
  heading: defineVariant('Literata_600SemiBold', 19, 26),
  question: defineVariant('Literata_400Regular', 26, 36),
  story: defineVariant('Literata_400Regular', 19, 29),
  quote: defineVariant('Literata_400Regular_Italic', 19, 28),
  body: defineVariant('Inter_400Regular', 17, 24),
  label: defineVariant('Inter_600SemiBold', 17, 24),
  caption: defineVariant('Inter_400Regular', 15, 21),
  captionStrong: defineVariant('Inter_600SemiBold', 15, 21),
  small: defineVariant('Inter_400Regular', 13, 18),
  smallStrong: defineVariant('Inter_600SemiBold', 13, 18),
  code: defineVariant('Inter_600SemiBold', 28, 36),
  timer: defineVariant('Inter_600SemiBold', 56, 64),
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Larger variants grow by as many pixels as this size does, so that their words fit a phone. */
const MAX_LINEARLY_SCALED_FONT_SIZE = 19;

export function getTextStyle(variant: TextVariant, textScale: number) {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scaledSize = fontSize + Math.min(fontSize, MAX_LINEARLY_SCALED_FONT_SIZE) * (textScale - 1);
  return {
    fontFamily,
    fontSize: Math.round(scaledSize),
    lineHeight: Math.round((lineHeight * scaledSize) / fontSize),
  };
}

const MAX_DISPLAY_TITLE_LENGTH = 48;

/** The variant of an item's title on its own screen. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
}
