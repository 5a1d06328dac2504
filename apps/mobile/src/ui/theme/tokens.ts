export const lightColors = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  /** Skeletons, tracks and the ground behind an image that is loading. */
  surfaceMuted: '#EFE7DA',
  text: '#2B2420',
  textMuted: '#675C53',
  accent: '#A0432A',
  onAccent: '#FFFFFF',
  accentSurface: '#F7E6DE',
  success: '#2F6355',
  successSurface: '#DCE9E3',
  warning: '#6B4E00',
  warningSurface: '#F6EBCB',
  danger: '#B3261E',
  dangerSurface: '#FBE7E4',
  border: '#E6DCCD',
  controlBorder: '#8C8075',
  scrim: 'rgba(28, 24, 21, 0.6)',
  /** The full-screen viewer, in both color schemes. */
  mediaBackground: '#12100E',
  /** Text and icons over `mediaBackground` or `scrim`. */
  onMedia: '#FFFFFF',
  mapLand: '#F2EBD7',
  mapWater: '#B4D3DA',
  mapSettlement: '#E3C9A3',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#1C1815',
  surface: '#29231E',
  surfaceMuted: '#352D26',
  text: '#F3EBE0',
  textMuted: '#B9AC9E',
  accent: '#EE9C7E',
  onAccent: '#2B140B',
  accentSurface: '#43291F',
  success: '#8CCBB6',
  successSurface: '#21372F',
  warning: '#F0D58A',
  warningSurface: '#3D3212',
  danger: '#F2B8B5',
  dangerSurface: '#47211E',
  border: '#40372F',
  scrim: 'rgba(0, 0, 0, 0.68)',
  mapLand: '#383028',
  mapWater: '#17292F',
  mapSettlement: '#5C4934',
};

/** Pairs of a foreground and a background with a contrast of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { image: 10, control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const FLOATING_SHADOW = '0 6px 20px rgba(43, 20, 11, 0.28)';

export const MIN_TARGET_SIZE = 48;
export const WIDE_BREAKPOINT = 900;
/** The maximum width of a screen's content, with its horizontal padding. */
export const COLUMN_WIDTHS = { form: 472, text: 732, grid: 1132 } as const;
export type ColumnWidth = keyof typeof COLUMN_WIDTHS;
/** The bottom padding that keeps scrolled content clear of the floating Add button. */
export const FLOATING_BUTTON_CLEARANCE = 104;
/** A window is compact when its width divided by the text scale is below this. */
export const COMPACT_BREAKPOINT = 360;
/** A window is narrow when its width divided by the text scale is below this. */
export const NARROW_BREAKPOINT = 270;
export const MAX_TEXT_SCALE = 2;
/** Text in headers, tab bars and toolbars grows less, to leave room for the content. */
export const MAX_PINNED_TEXT_SCALE = 1.3;
