import type { RotationDegrees } from '@storytelling/domain';

// Every length in the layout is in points.

/** The keys of `styles` in template/theme.typ. */
export type TextStyle =
  | 'body'
  | 'lead'
  | 'section'
  | 'eyebrow'
  | 'title'
  | 'question'
  | 'centeredQuestion'
  | 'byline'
  | 'note'
  | 'quote'
  | 'longQuote'
  | 'caption'
  | 'credit'
  | 'commenter'
  | 'comment';

export interface DirectedText {
  text: string;
  isRtl: boolean;
}

export interface Paragraph extends DirectedText {
  style: TextStyle;
}

export interface BookImage {
  mediaId: string;
  rotationDegrees: RotationDegrees;
  /** Width over height, after the rotation. */
  aspectRatio: number;
  /** The largest width that prints sharply. */
  maxWidth: number;
}

interface BlockFlow {
  /** Dropped at the top of a page. */
  spaceBefore: number;
  keepWithNext?: boolean;
  keepTogether?: boolean;
  /** The target of a row in the table of contents. */
  anchor?: string;
}

export type Block = BlockFlow &
  (
    | ({ kind: 'text' } & Paragraph)
    | {
        kind: 'photo';
        image: BookImage;
        caption: Paragraph[];
        isDocument: boolean;
        /** Consecutive images with the same key can share rows. */
        galleryKey: string | null;
      }
    | { kind: 'opener'; number: number; label: string; title: string }
    | { kind: 'contentsTitle'; title: string }
    | { kind: 'contentsRow'; title: DirectedText; target: string; isChapter: boolean }
    | { kind: 'divider'; label: string }
    | { kind: 'quoteMark' }
    | {
        kind: 'recording';
        url: string;
        qrPath: string;
        qrSize: number;
        label: string;
        hint: string;
        peaks: number[];
      }
  );

export interface CaptionSize {
  width: number;
  height: number;
}

/** The output of template/measure.typ for one block. */
export interface Metrics {
  height: number;
  /** 1 for a block that cannot be split. */
  lineCount: number;
  /** The sizes at which a photo's caption can be set, widest first. */
  captionSizes: CaptionSize[];
}

export type MeasuredBlock = Block & Metrics;
export type PhotoBlock = Extract<MeasuredBlock, { kind: 'photo' }>;
