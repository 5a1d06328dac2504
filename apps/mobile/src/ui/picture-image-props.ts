export interface PictureImageProps {
  uri: string | null;
  /** The text alternative. Null inside a control that has its own label. */
  label: string | null;
  /** Identifies the image, so that a recycled list row never shows the previous one. */
  recyclingKey: string;
  thumbHash?: string | null;
  fit?: 'cover' | 'contain';
  /** The share of the overflow that is cropped at the left and top edges. Defaults to half. */
  position?: Record<'left' | 'top', `${number}%`>;
  onError: () => void;
}
