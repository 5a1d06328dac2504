import { useMemo, useState } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { useFormat, useMessages } from '../../i18n';
import { MIN_TARGET_SIZE, radii, useTheme } from '../../ui';
import { messages } from './messages';
import { resamplePeaks } from './peaks';
import { Waveform } from './waveform';

const BAR_PITCH = 5.5;
const SMALL_STEP_SEC = 5;
const LARGE_STEP_SEC = 60;
/** Level bars stand for a recording whose peaks have not been measured. */
const UNMEASURED_PEAKS = [16];

interface SeekBarProps {
  label: string;
  peaks: readonly number[] | null;
  height: number;
  positionSec: number;
  /** Null disables seeking. */
  durationSec: number | null;
  onSeek: (positionSec: number) => void;
}

/** A waveform that is a slider for the pointer, the keyboard and screen readers. */
export function SeekBar({ label, peaks, height, positionSec, durationSec, onSeek }: SeekBarProps) {
  const t = useMessages(messages);
  const { formatSpokenDuration } = useFormat();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const barCount = Math.floor(width / BAR_PITCH);
  const barPeaks = useMemo(
    () => resamplePeaks(peaks ?? UNMEASURED_PEAKS, barCount),
    [peaks, barCount],
  );
  const maxSec = durationSec ?? 0;
  const isEnabled = maxSec > 0;
  const fraction = dragFraction ?? (isEnabled ? positionSec / maxSec : 0);

  const getPointerFraction = ({ nativeEvent }: GestureResponderEvent) =>
    Math.min(1, Math.max(0, nativeEvent.locationX / width));
  const seekBy = (offsetSec: number) => {
    if (isEnabled) onSeek(Math.min(maxSec, Math.max(0, positionSec + offsetSec)));
  };
  const offsetSecByKey: Record<string, number> = {
    ArrowRight: SMALL_STEP_SEC,
    ArrowUp: SMALL_STEP_SEC,
    ArrowLeft: -SMALL_STEP_SEC,
    ArrowDown: -SMALL_STEP_SEC,
    PageUp: LARGE_STEP_SEC,
    PageDown: -LARGE_STEP_SEC,
    End: maxSec,
    Home: -maxSec,
  };
  const keyboardProps: object | undefined = Platform.select({
    web: {
      tabIndex: isEnabled ? 0 : -1,
      onKeyDown: (event: { key: string; preventDefault: () => void }) => {
        const offsetSec = offsetSecByKey[event.key];
        if (offsetSec === undefined) return;
        event.preventDefault();
        seekBy(offsetSec);
      },
    },
  });

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-disabled={!isEnabled}
      aria-valuemin={0}
      aria-valuemax={Math.floor(maxSec)}
      aria-valuenow={Math.floor(Math.min(positionSec, maxSec))}
      aria-valuetext={t('positionValue', {
        position: formatSpokenDuration(positionSec),
        duration: formatSpokenDuration(maxSec),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const stepSec = Math.max(SMALL_STEP_SEC, maxSec / 20);
        seekBy(nativeEvent.actionName === 'increment' ? stepSec : -stepSec);
      }}
      onStartShouldSetResponder={() => isEnabled}
      onResponderMove={(event) => setDragFraction(getPointerFraction(event))}
      onResponderRelease={(event) => {
        setDragFraction(null);
        onSeek(getPointerFraction(event) * maxSec);
      }}
      onResponderTerminate={() => setDragFraction(null)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{
        flexGrow: 1,
        minHeight: MIN_TARGET_SIZE,
        justifyContent: 'center',
        borderRadius: radii.image,
        outlineColor: colors.accent,
        cursor: isEnabled ? 'pointer' : 'auto',
      }}
      {...keyboardProps}
    >
      <View style={{ height, pointerEvents: 'none' }}>
        <Waveform
          peaks={barPeaks}
          width={width}
          height={height}
          activeBarCount={Math.round(fraction * barCount)}
        />
      </View>
    </View>
  );
}
