import CameraIcon from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ComponentType } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedMessages, useMessages } from '../../i18n';
import type { CameraPreviewHandle, CameraPreviewProps, PickedFile } from '../../platform';
import { useAction } from '../../shell';
import {
  Button,
  Column,
  IconButton,
  MAX_PINNED_TEXT_SCALE,
  Row,
  spacing,
  Text,
  useLiveRegion,
  useTheme,
} from '../../ui';
import { messages } from './messages';

interface BrowserCameraProps extends Pick<CameraPreviewProps, 'onError'> {
  Preview: ComponentType<CameraPreviewProps>;
  /** The camera closes after this many captures. */
  maxCaptureCount: number;
  onCapture: (file: PickedFile) => void;
  onClose: () => void;
}

/** A full-screen viewfinder. Each capture is handed over at once, so a reload loses none. */
export function BrowserCamera({
  Preview,
  maxCaptureCount,
  onCapture,
  onClose,
  onError,
}: BrowserCameraProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [captureCount, setCaptureCount] = useState(0);

  const capture = useAction(async () => {
    if (!previewRef.current) return;
    onCapture(await previewRef.current.capturePhoto());
    setCaptureCount(captureCount + 1);
    if (captureCount + 1 >= maxCaptureCount) onClose();
  });
  const statusText =
    capture.errorMessage ??
    (captureCount > 0 ? t('captureCount', { count: captureCount }) : t('cameraHint'));
  const liveRegionProps = useLiveRegion(statusText);

  return (
    <Modal visible aria-label={t('camera')} onRequestClose={onClose}>
      <Column
        isFlexible
        style={{
          backgroundColor: colors.mediaBackground,
          paddingHorizontal: spacing.sm,
          paddingTop: top + spacing.sm,
          paddingBottom: bottom + spacing.xl,
        }}
      >
        <IconButton icon={X} variant="onMedia" label={tShared('close')} onPress={onClose} />
        <Preview
          ref={previewRef}
          accessibilityLabel={t('cameraPreview')}
          style={{ flex: 1 }}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        <Text color="onMedia" align="center" maxScale={MAX_PINNED_TEXT_SCALE} {...liveRegionProps}>
          {statusText}
        </Text>
        <Row>
          <Row isFlexible />
          <IconButton
            icon={CameraIcon}
            variant="primary"
            size={80}
            label={t('capture')}
            isDisabled={!isReady}
            onPress={capture.run}
          />
          <Row isFlexible justify="center">
            {captureCount > 0 && (
              <Button label={tShared('done')} variant="secondary" isCompact onPress={onClose} />
            )}
          </Row>
        </Row>
      </Column>
    </Modal>
  );
}
