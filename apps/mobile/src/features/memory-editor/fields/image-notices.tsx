import { sharedMessages, useMessages } from '../../../i18n';
import { Banner, FieldError } from '../../../ui';
import { ImportStatus } from '../../capture';
import { messages } from '../messages';
import type { ImageList } from './use-image-list';

/** With more images than this, the top of the form can be out of view. */
const MAX_VISIBLE_IMAGE_COUNT = 4;

/** Says which files were not added, and why. */
export function ImageFailures({ imageList }: { imageList: ImageList }) {
  const t = useMessages(messages);
  const { type, maxCount, failures, excessCount, importExcessFiles } = imageList;
  const limitText = t(`excess.${type}`, { limit: maxCount });
  return (
    <>
      <ImportStatus failures={failures} />
      {excessCount > 0 && (
        <Banner
          message={`${limitText} ${t('omittedCount', { count: excessCount })}`}
          action={
            type === 'photo' ? { label: t('importExcess'), onPress: importExcessFiles } : undefined
          }
        />
      )}
    </>
  );
}

/** Belongs in the footer, which stays in view however long the list is. */
export function ImageActivity({ imageList }: { imageList: ImageList }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { images, progress, failures, excessCount, undoRemoval } = imageList;
  const omittedCount = failures.length + excessCount;
  if (progress) return <ImportStatus progress={progress} failures={[]} />;
  if (undoRemoval) {
    return (
      <Banner
        tone="neutral"
        message={t('imageRemoved')}
        action={{ label: tShared('undo'), onPress: undoRemoval }}
      />
    );
  }
  if (omittedCount === 0 || images.length <= MAX_VISIBLE_IMAGE_COUNT) return null;
  return <FieldError message={`${t('omittedCount', { count: omittedCount })} ${t('seeTop')}`} />;
}
