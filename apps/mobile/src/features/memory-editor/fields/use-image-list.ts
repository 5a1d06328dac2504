import {
  MAX_DOCUMENT_PAGES,
  MAX_PHOTOS_PER_BATCH,
  type RotationDegrees,
} from '@storytelling/domain';
import { useState } from 'react';
import { useLocale } from '../../../i18n';
import { useAccount } from '../../../shell';
import { useImageImport } from '../../capture';
import { useOpenImport } from '../../import';
import { createImageInput, type ImageInput } from '../model/memory-form';
import type { EditorProps } from '../use-memory-editor';

const MAX_COUNT_BY_TYPE = { photo: MAX_PHOTOS_PER_BATCH, document: MAX_DOCUMENT_PAGES };

export type ImageList = ReturnType<typeof useImageList>;

function insertImage(images: readonly ImageInput[], image: ImageInput, index: number) {
  const otherImages = images.filter(({ mediaId }) => mediaId !== image.mediaId);
  return [...otherImages.slice(0, index), image, ...otherImages.slice(index)];
}

/** The commands on a form's photos or pages. Each image enters the draft as soon as it is stored. */
export function useImageList({ draft, form }: EditorProps['editor'], type: 'photo' | 'document') {
  const { locale } = useLocale();
  const openImport = useOpenImport();
  const maxCount = MAX_COUNT_BY_TYPE[type];
  const remainingCount = maxCount - form.images.length;
  const [removal, setRemoval] = useState<{ image: ImageInput; index: number } | null>(null);
  const updateImages = (update: (images: ImageInput[]) => ImageInput[]) =>
    draft.update(({ images }) => ({ images: update(images) }));
  const updateImage = ({ mediaId }: ImageInput, changes: Partial<ImageInput>) =>
    updateImages((images) =>
      images.map((image) => (image.mediaId === mediaId ? { ...image, ...changes } : image)),
    );
  const moveImage = (image: ImageInput, index: number) =>
    updateImages((images) => insertImage(images, image, index));

  const imageImport = useImageImport({
    draftStore: useAccount(),
    acceptsPdf: type === 'document',
    getRemainingCount: () => maxCount - draft.getValue().images.length,
    onImport: (image) => updateImages((images) => [...images, createImageInput(image, locale)]),
  });
  const isImporting = imageImport.progress !== null;

  return {
    ...imageImport,
    type,
    images: form.images,
    maxCount,
    remainingCount,
    isImporting,
    /** False until the first image is on its way. */
    hasActivity: isImporting || removal !== null || form.images.length > 0,
    updateImages,
    updateImage,
    moveImage,
    importExcessFiles: () => {
      openImport(imageImport.excessFiles, form.albumId);
      imageImport.clearExcess();
    },
    rotateImage: (image: ImageInput) =>
      updateImage(image, {
        rotationDegrees: ((image.rotationDegrees + 90) % 360) as RotationDegrees,
      }),
    removeImage: (image: ImageInput) => {
      setRemoval({ image, index: form.images.indexOf(image) });
      updateImages((images) => images.filter(({ mediaId }) => mediaId !== image.mediaId));
    },
    /** Null unless the last removed image still fits. */
    undoRemoval:
      removal && remainingCount > 0 && !isImporting
        ? () => {
            moveImage(removal.image, removal.index);
            setRemoval(null);
          }
        : null,
  };
}
