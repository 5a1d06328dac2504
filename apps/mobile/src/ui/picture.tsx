import type { RotationDegrees } from '@storytelling/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { PictureImage } from './picture-image';
import type { PictureImageProps } from './picture-image-props';
import { createStaticStyle } from './static-style';
import { useTheme } from './theme';

export interface PictureProps extends Omit<PictureImageProps, 'position' | 'onError'> {
  rotationDegrees?: RotationDegrees;
  /** Must give the frame its size, so that nothing shifts when the image arrives. */
  style?: StyleProp<ViewStyle>;
  /** Shown instead of the image. */
  fallback?: ReactNode;
}

/** Faces are near the top of most photos, so a crop keeps the edge that is displayed on top. */
const CROP_POSITIONS: Record<RotationDegrees, PictureImageProps['position']> = {
  0: { left: '50%', top: '10%' },
  90: { left: '10%', top: '50%' },
  180: { left: '50%', top: '90%' },
  270: { left: '90%', top: '50%' },
};

const getFrameStyle = createStaticStyle((backgroundColor?: string) => ({
  overflow: 'hidden',
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor,
}));

/** Fills its parent with `children` rotated. A quarter turn swaps their width and height. */
function RotatedFrame({ degrees, children }: { degrees: RotationDegrees; children: ReactNode }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const size = degrees % 180 === 0 ? { width, height } : { width: height, height: width };
  return (
    <View
      style={[StyleSheet.absoluteFill, getFrameStyle()]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <View style={[size, { transform: [{ rotate: `${degrees}deg` }] }]}>{children}</View>
    </View>
  );
}

export function Picture({
  uri,
  rotationDegrees = 0,
  fit = 'cover',
  style,
  fallback,
  ...imageProps
}: PictureProps) {
  const { colors } = useTheme();
  const [undecodableUri, setUndecodableUri] = useState<string | null>();
  const image = (
    <PictureImage
      {...imageProps}
      uri={uri}
      fit={fit}
      position={fit === 'cover' ? CROP_POSITIONS[rotationDegrees] : undefined}
      onError={() => setUndecodableUri(uri)}
    />
  );
  // Most browsers cannot decode HEIC or TIFF until the server has converted the file.
  const substitute =
    fallback ?? (uri === undecodableUri ? <Icon icon={ImageIcon} color="textMuted" /> : null);
  const hasBackground = fit === 'cover' || substitute !== null;
  return (
    <View style={[getFrameStyle(hasBackground ? colors.surfaceMuted : undefined), style]}>
      {substitute ??
        (rotationDegrees === 0 ? (
          image
        ) : (
          <RotatedFrame degrees={rotationDegrees}>{image}</RotatedFrame>
        ))}
    </View>
  );
}
