import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps } from 'react';
import { useMessages } from '../../i18n';
import { Column, IconButton, Row, Text } from '../../ui';
import { messages } from './messages';
import { useIsRecorderReduced } from './use-is-recorder-reduced';
import type { VoiceRecorder } from './use-voice-recorder';

function RoundButton(props: ComponentProps<typeof IconButton>) {
  const isReduced = useIsRecorderReduced();
  return (
    <Column gap={isReduced ? 'none' : 'sm'} align="center" style={{ minWidth: 104 }}>
      <IconButton {...props} size={isReduced ? 72 : 88} isIconFilled={props.icon !== Mic} />
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
    </Column>
  );
}

/** Record, then Pause and Stop. Record and Stop are one element, which keeps the focus. */
export function RecorderControls({ recorder }: { recorder: VoiceRecorder }) {
  const t = useMessages(messages);
  const { status } = recorder;
  const hasStarted = status !== 'idle' && status !== 'starting';
  const isPaused = status === 'paused' || status === 'interrupted';
  return (
    <Row gap="xxl" justify="center" align="flex-start">
      {hasStarted && (
        <RoundButton
          variant="secondary"
          icon={isPaused ? Mic : Pause}
          label={t(isPaused ? 'resume' : 'pause')}
          onPress={isPaused ? recorder.resumeRecording : recorder.pauseRecording}
        />
      )}
      <RoundButton
        variant="primary"
        icon={hasStarted ? Square : Mic}
        label={t(hasStarted ? 'stop' : 'record')}
        onPress={hasStarted ? () => void recorder.stopRecording() : recorder.startRecording}
      />
    </Row>
  );
}
