import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useMessages } from '../../../i18n';
import { useAction, useServices } from '../../../shell';
import {
  Button,
  Column,
  createStyles,
  EmptyState,
  FieldError,
  radii,
  Row,
  useIsWide,
} from '../../../ui';
import {
  PermissionNotice,
  renderPdfPages,
  useCamera,
  useFileDrop,
  usePermission,
} from '../../capture';
import { messages } from '../messages';
import type { EditorProps } from '../use-memory-editor';
import type { ImageList } from './use-image-list';

const APPEARANCE_BY_TYPE = {
  photo: {
    illustration: 'photos',
    title: 'photosInvitation',
    hint: 'photosHint',
    pickLabel: 'choosePhotos',
    cameraLabel: 'takePhoto',
  },
  document: {
    illustration: 'letter',
    title: 'pagesInvitation',
    hint: renderPdfPages ? 'pagesHint' : 'pagesHintWithoutPdf',
    pickLabel: renderPdfPages ? 'chooseImagesOrPdf' : 'chooseImages',
    cameraLabel: 'scanPages',
  },
} as const;

/** Adds photos or pages from the library, the camera or a drop. */
export function ImageSources({ editor, imageList }: EditorProps & { imageList: ImageList }) {
  const t = useMessages(messages);
  const styles = useStyles();
  const { photos, filePicker } = useServices();
  const { type, images, maxCount, remainingCount, importFiles } = imageList;
  const { illustration, title, hint, pickLabel, cameraLabel } = APPEARANCE_BY_TYPE[type];
  const photosPermission = usePermission('photos');
  const camera = useCamera(type, importFiles);
  const { isDragging, isDropSupported } = useFileDrop(importFiles);
  const hasDropHint = useIsWide() && isDropSupported;
  const isEmpty = images.length === 0;
  // Under the permission notice, the illustration would push the buttons out of view.
  const hasIllustration = isEmpty && !camera.isDenied;

  const pickImages = useAction(async () => {
    if (!(await photosPermission.requestAccess())) return;
    importFiles(
      await (type === 'document' && renderPdfPages
        ? filePicker.pickFiles(['image', 'pdf'], { multiple: true })
        : photos.pickPhotos(remainingCount)),
    );
  });
  const openCamera = useAction(async () => {
    // Android can end the app while the camera is open.
    await Promise.allSettled([editor.draft.flush()]);
    await camera.openCamera(remainingCount);
  });

  const buttonProps = { isCompact: !isEmpty, style: { flexGrow: 1 } };
  const buttons = (
    <>
      <Button
        {...buttonProps}
        label={t(pickLabel)}
        icon={ImagePlus}
        variant={isEmpty ? 'primary' : 'secondary'}
        onPress={pickImages.run}
      />
      <Button
        {...buttonProps}
        label={t(cameraLabel)}
        icon={Camera}
        variant="secondary"
        onPress={openCamera.run}
      />
    </>
  );
  return (
    <>
      {camera.element}
      <PermissionNotice permission={photosPermission} />
      {hasIllustration && (
        <Column
          style={[styles.dropZone, hasDropHint && styles.outlined, isDragging && styles.dragging]}
        >
          <EmptyState
            illustration={illustration}
            title={t(title)}
            message={`${t(hint, { count: maxCount })} ${hasDropHint ? t('dropHint') : ''}`.trim()}
          >
            {buttons}
          </EmptyState>
        </Column>
      )}
      {!hasIllustration && remainingCount > 0 && <Row isWrapping>{buttons}</Row>}
      <FieldError
        message={
          pickImages.errorMessage ??
          openCamera.errorMessage ??
          (editor.isContentMissing ? t(`required.${type}`) : null)
        }
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dropZone: { flexGrow: 1, borderRadius: radii.card },
  outlined: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.border },
  dragging: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
