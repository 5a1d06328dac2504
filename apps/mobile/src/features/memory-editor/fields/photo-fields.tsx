import { MAX_CAPTION_LENGTH } from '@storytelling/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { useMessages } from '../../../i18n';
import {
  Banner,
  Button,
  Checkbox,
  createStyles,
  DateField,
  radii,
  spacing,
  TextField,
} from '../../../ui';
import { createPinInput, getPlaceLabel, useDescribePosition } from '../../places';
import { messages } from '../messages';
import type { ImageInput } from '../model/memory-form';
import { ImagePreview } from './image-preview';
import type { ImageList } from './use-image-list';

export interface PhotoProps {
  photo: ImageInput;
  imageList: ImageList;
}

export function RotatablePhoto({ photo, imageList }: PhotoProps) {
  const t = useMessages(messages);
  const styles = useStyles();
  const label = t('photoNumber', { number: imageList.images.indexOf(photo) + 1 });
  return (
    <View>
      <ImagePreview image={photo} label={label} fit="contain" style={styles.photo} />
      <Button
        label={t('rotate')}
        icon={RotateCw}
        variant="onMedia"
        isCompact
        style={styles.rotateButton}
        onPress={() => imageList.rotateImage(photo)}
      />
    </View>
  );
}

/** The fields that each photo of a new batch has to itself, prefilled from its metadata. */
export function PhotoFields({
  photo,
  imageList,
  isSubmitted,
}: PhotoProps & { isSubmitted: boolean }) {
  const t = useMessages(messages);
  const describePosition = useDescribePosition();
  const { position, place } = photo;
  function togglePlace(isAccepted: boolean) {
    if (!isAccepted || !position) return imageList.updateImage(photo, { place: null });
    // The bare pin is stored at once, so that a save does not wait for the name of its town.
    const pin = createPinInput(position);
    imageList.updateImage(photo, { place: pin });
    void describePosition(position).then((namedPlace) =>
      imageList.updateImages((images) =>
        images.map((image) => (image.place === pin ? { ...image, place: namedPlace } : image)),
      ),
    );
  }
  return (
    <>
      {photo.upload?.width === null ? (
        <Banner tone="neutral" message={t('previewLater')} />
      ) : (
        <RotatablePhoto photo={photo} imageList={imageList} />
      )}
      <TextField
        label={t('caption')}
        variant="story"
        multiline
        minLineCount={1}
        value={photo.caption}
        onChangeText={(caption) => imageList.updateImage(photo, { caption })}
        maxLength={MAX_CAPTION_LENGTH}
      />
      <DateField
        label={t('date')}
        value={photo.date}
        onChange={(date) => imageList.updateImage(photo, { date })}
        isSubmitted={isSubmitted}
      />
      {position && (
        <Checkbox
          label={t('usePosition')}
          description={place ? getPlaceLabel(place) : t('positionHint')}
          value={place !== null}
          onChange={togglePlace}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  photo: {
    width: '100%',
    aspectRatio: isWide ? 2 : 4 / 3,
    borderRadius: radii.image,
    backgroundColor: colors.surfaceMuted,
  },
  rotateButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
