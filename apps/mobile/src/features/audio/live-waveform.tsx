import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../shell';
import { convertLevelToPeak } from './peaks';
import { Waveform } from './waveform';

const BAR_COUNT = 38;
const HEIGHT = 96;

/** The input level of the last few seconds, newest on the right. */
export function LiveWaveform({ isActive }: { isActive: boolean }) {
  const { recorder } = useServices();
  const [width, setWidth] = useState(0);
  const [peaks, setPeaks] = useState(() => new Array<number>(BAR_COUNT).fill(0));
  useEffect(
    () =>
      recorder.state.subscribe(({ status, level }) => {
        if (status !== 'recording') return;
        setPeaks((previous) => [...previous.slice(1), convertLevelToPeak(level)]);
      }),
    [recorder],
  );
  return (
    <View
      style={{ width: '100%', maxWidth: 344, height: HEIGHT, alignSelf: 'center' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Waveform
        peaks={peaks}
        width={width}
        height={HEIGHT}
        activeBarCount={isActive ? BAR_COUNT : 0}
      />
    </View>
  );
}
