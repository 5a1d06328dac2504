import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedMessages, useLocale, useMessages } from '../../i18n';
import { MediaImage, routes, useStoryId } from '../../shell';
import {
  createStyles,
  IconButton,
  MAX_PINNED_TEXT_SCALE,
  Row,
  ScreenFrame,
  spacing,
  Text,
  ToastOutlet,
  useGoBack,
  useLiveRegion,
} from '../../ui';
import { messages } from './messages';
import type { Slide } from './slides';
import { useDesktopInput } from './use-desktop-input';
import { useFileActions } from './use-file-actions';
import type { ViewerControls, ZoomHandle } from './viewer-controls';
import { ViewerFooter } from './viewer-footer';

/** Loads the gesture libraries on demand. Until they arrive, the viewer shows a still image. */
function usePagerModule() {
  return useQuery({
    queryKey: ['slidePager'],
    queryFn: async () => await import('./slide-pager'),
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  }).data;
}

interface ViewerProps extends Slide {
  slides: readonly Slide[];
  index: number;
  /** False when the viewer was opened from the memory's own screen. */
  hasDetailsLink: boolean;
  /** The screen that Close opens after a deep link or a reload. */
  parentPath: string;
  onMove: (slideCount: number) => void;
}

export function Viewer({
  slides,
  index,
  memory,
  file,
  hasDetailsLink,
  parentPath,
  onMove,
}: ViewerProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatNumber } = useLocale();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const storyId = useStoryId();
  const isFocused = useIsFocused();
  const pagerModule = usePagerModule();
  const fileActions = useFileActions(memory, file);
  const zoomRef = useRef<ZoomHandle>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const close = useGoBack(parentPath);
  const zoomBy: ViewerControls['zoomBy'] = (...zoomArguments) =>
    zoomRef.current?.zoomBy(...zoomArguments);
  useDesktopInput({ moveBy: onMove, zoomBy, close });

  const positionText = t(memory.type === 'document' ? 'pagePosition' : 'photoPosition', {
    number: formatNumber(index + 1),
    count: slides.length,
  });
  const liveRegionProps = useLiveRegion(positionText);
  const label = memory.title ?? positionText;
  const insetStyle = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <ScreenFrame title={label}>
      {isFocused && <StatusBar style="light" />}
      <View style={[StyleSheet.absoluteFill, styles.backdrop, insetStyle]}>
        <Row gap="none" style={styles.header}>
          <IconButton
            icon={X}
            label={tShared('close')}
            variant="onMedia"
            style={styles.button}
            onPress={close}
          />
          <Row isFlexible {...liveRegionProps}>
            <Text
              variant="captionStrong"
              color="onMedia"
              headingLevel={1}
              maxScale={MAX_PINNED_TEXT_SCALE}
            >
              {positionText}
            </Text>
          </Row>
          {fileActions.map(({ isBusy, ...action }) => (
            <IconButton
              key={action.label}
              {...action}
              isDisabled={isBusy}
              variant="onMedia"
              style={styles.button}
            />
          ))}
          {hasDetailsLink && (
            <IconButton
              icon={MessageCircle}
              label={t('details')}
              variant="onMedia"
              style={styles.button}
              onPress={() => router.push(routes.memory(storyId, memory.id))}
            />
          )}
        </Row>
        <View style={styles.stage} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
          {pagerModule && frame ? (
            <pagerModule.SlidePager
              ref={zoomRef}
              slides={slides}
              index={index}
              frame={frame}
              label={label}
              onMove={onMove}
            />
          ) : (
            <MediaImage
              file={file}
              variant="preview"
              label={label}
              fit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <ToastOutlet />
        <ViewerFooter
          memory={memory}
          index={index}
          slideCount={slides.length}
          moveBy={onMove}
          zoomBy={zoomBy}
        />
      </View>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.mediaBackground },
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  button: { backgroundColor: 'transparent' },
  stage: { flex: 1, overflow: 'hidden' },
}));
