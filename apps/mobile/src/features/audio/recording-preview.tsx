import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMessages } from '../../i18n';
import { Button, Card, Column, useConfirm } from '../../ui';
import { messages } from './messages';
import type { VoiceRecorder } from './use-voice-recorder';
import { LocalVoicePlayer } from './voice-player';

/** Plays the finished recording, and replaces it only after a confirmation. */
export function RecordingPreview({ recorder }: { recorder: VoiceRecorder }) {
  const t = useMessages(messages);
  const confirm = useConfirm();
  const { audio } = recorder;
  if (!audio?.file) return null;

  async function confirmReplacement() {
    const isConfirmed = await confirm({
      title: t('recordAgainTitle'),
      message: t('recordAgainMessage'),
      confirmLabel: t('recordAgainConfirm'),
      cancelLabel: t('keepRecording'),
      isDestructive: true,
    });
    if (isConfirmed) recorder.startRecording();
  }

  return (
    <Column gap="xs">
      <Card>
        <LocalVoicePlayer
          size="large"
          path={audio.path}
          durationSec={audio.durationSec}
          peaks={audio.peaks}
        />
      </Card>
      <Button
        label={t('recordAgain')}
        icon={RotateCcw}
        variant="text"
        isCompact
        style={{ alignSelf: 'center' }}
        onPress={() => void confirmReplacement()}
      />
    </Column>
  );
}
