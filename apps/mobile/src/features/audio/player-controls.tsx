import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { formatDuration, useMessages } from '../../i18n';
import { Column, IconButton, Row, Text, useLiveRegion, useTheme } from '../../ui';
import { messages } from './messages';
import { SeekBar } from './seek-bar';
import { usePlayback, type PlaybackSource } from './use-playback';

const DIMENSIONS_BY_SIZE = {
  compact: { buttonSize: 48, waveformHeight: 32 },
  large: { buttonSize: 72, waveformHeight: 72 },
};

export interface PlayerAppearance {
  size?: keyof typeof DIMENSIONS_BY_SIZE;
  /** Names the controls for screen readers, and the track in the Pause toast. */
  title?: string | null;
}

interface PlayerControlsProps extends PlayerAppearance {
  source: Omit<PlaybackSource, 'title'>;
  peaks: readonly number[] | null;
  /** False for a file as it was recorded or picked, which this device may be unable to decode. */
  isConverted: boolean;
  /** Disables the controls. */
  unavailableReason?: string | null;
}

function TimeText({ seconds }: { seconds: number | null }) {
  if (seconds === null) return null;
  return (
    <Text
      variant="caption"
      color="textMuted"
      style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}
    >
      {formatDuration(seconds)}
    </Text>
  );
}

export function PlayerControls({
  source,
  peaks,
  isConverted,
  unavailableReason = null,
  size = 'compact',
  title,
}: PlayerControlsProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const labelParameters = { title: title || t('recording') };
  const { buttonRef, status, isPlaying, positionSec, durationSec, togglePlayback, seekTo } =
    usePlayback({
      ...source,
      ...labelParameters,
    });
  const { buttonSize, waveformHeight } = DIMENSIONS_BY_SIZE[size];
  const noticeByStatus: Partial<Record<typeof status, string>> = {
    offline: t('playbackOffline'),
    failed: t(isConverted ? 'playbackFailed' : 'playbackUnconverted'),
  };
  const notice = unavailableReason ?? noticeByStatus[status];
  const liveRegionProps = useLiveRegion(noticeByStatus[status]);

  const playButton = (
    <View ref={buttonRef} collapsable={false}>
      <IconButton
        variant="primary"
        icon={isPlaying ? Pause : Play}
        isIconFilled
        size={buttonSize}
        label={t(isPlaying ? 'pausePlayback' : 'play', labelParameters)}
        isDisabled={unavailableReason !== null}
        onPress={togglePlayback}
      />
    </View>
  );
  const seekBar = (
    <SeekBar
      label={t('position', labelParameters)}
      peaks={peaks}
      height={waveformHeight}
      positionSec={positionSec}
      durationSec={unavailableReason === null ? durationSec : null}
      onSeek={seekTo}
    />
  );
  return (
    <Column gap="xs">
      {size === 'compact' ? (
        <Row>
          {playButton}
          {seekBar}
          <TimeText seconds={isPlaying || positionSec > 0 ? positionSec : durationSec} />
        </Row>
      ) : (
        <Column gap="sm">
          {seekBar}
          <Row align="flex-start">
            <Row isFlexible>
              <TimeText seconds={positionSec} />
            </Row>
            {!isNarrow && playButton}
            <Row isFlexible justify="flex-end">
              <TimeText seconds={durationSec} />
            </Row>
          </Row>
          {isNarrow && <Row justify="center">{playButton}</Row>}
        </Column>
      )}
      {notice !== undefined && (
        <Text
          variant="caption"
          color="textMuted"
          align={size === 'large' ? 'center' : undefined}
          {...liveRegionProps}
        >
          {notice}
        </Text>
      )}
    </Column>
  );
}
