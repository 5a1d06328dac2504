import { getMediaKind } from '@storytelling/domain';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import type { SharedFile } from '../../platform';
import { LocalImage } from '../../shell';
import { Button, Dialog, radii, Row, spacing, Touchable } from '../../ui';
import { LocalVoicePlayer } from '../audio';
import { messages } from './messages';

interface UnsavedFilesProps {
  files: readonly SharedFile[];
  title: string;
  onDownload: (file: SharedFile) => void;
}

/** A player for each recording, and images that open in full. */
export function UnsavedFiles({ files, title, onDownload }: UnsavedFilesProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const [openImage, setOpenImage] = useState<SharedFile | null>(null);
  const recordings = files.filter(({ mime }) => getMediaKind(mime) === 'audio');
  const images = files.filter(({ mime }) => getMediaKind(mime) === 'image');
  const getImageLabel = (image: SharedFile) =>
    t('image', { number: images.indexOf(image) + 1, count: images.length });

  return (
    <>
      {recordings.map(({ path }) => (
        <LocalVoicePlayer key={path} path={path} title={title} />
      ))}
      {images.length > 0 && (
        <Row isWrapping>
          {images.map((image) => (
            <Touchable
              key={image.path}
              label={getImageLabel(image)}
              style={images.length > 1 ? styles.page : styles.photo}
              onPress={() => setOpenImage(image)}
            >
              <LocalImage path={image.path} label={null} style={styles.image} />
            </Touchable>
          ))}
        </Row>
      )}
      {openImage && (
        <Dialog
          isOpen
          isScrollable={false}
          title={title}
          onClose={() => setOpenImage(null)}
          footer={
            <Button
              label={tShared('download')}
              icon={Download}
              onPress={() => onDownload(openImage)}
            />
          }
        >
          <LocalImage
            path={openImage.path}
            label={getImageLabel(openImage)}
            fit="contain"
            style={[styles.image, { marginHorizontal: spacing.lg }]}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.image },
  page: { width: 96, height: 128, borderRadius: radii.image },
  image: { flex: 1, borderRadius: radii.image },
});
