import { MAX_RECORDING_DURATION_SEC } from '@storytelling/domain';
import { useStore } from 'zustand';
import { formatDuration, useFormat, useMessages } from '../../i18n';
import { useServices } from '../../shell';
import { Banner, Column, MAX_PINNED_TEXT_SCALE, Text, useLiveRegion } from '../../ui';
import { PermissionNotice } from '../capture';
import { LiveWaveform } from './live-waveform';
import { messages } from './messages';
import type { VoiceRecorder } from './use-voice-recorder';

const LIMIT_PARAMETERS = { minutes: MAX_RECORDING_DURATION_SEC / 60 };
const WARNING_THRESHOLD_SEC = 60;

/** Why a recording did not start, or ended without the user stopping it. */
export function RecorderNotices({ recorder }: { recorder: VoiceRecorder }) {
  const t = useMessages(messages);
  const { permission, notice, errorMessage } = recorder;
  return (
    <>
      <PermissionNotice permission={permission} />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      {notice !== null && (
        <Banner
          tone={notice === 'recovered' || notice === 'durationLimit' ? 'success' : 'warning'}
          message={t(`notice.${notice}`, LIMIT_PARAMETERS)}
        />
      )}
    </>
  );
}

interface RecorderDisplayProps {
  recorder: VoiceRecorder;
  /** Fits a pinned footer, and has no live level. */
  isCompact?: boolean;
}

/** The live level, the elapsed time and the time left. */
export function RecorderDisplay({ recorder: { status }, isCompact = false }: RecorderDisplayProps) {
  const t = useMessages(messages);
  const { formatSpokenDuration } = useFormat();
  const durationSec = useStore(useServices().recorder.state, (state) =>
    Math.floor(state.durationSec),
  );
  const remainingSec = MAX_RECORDING_DURATION_SEC - durationSec;
  const statusText = t(`status.${status}`, LIMIT_PARAMETERS);
  const liveRegionProps = useLiveRegion(statusText);
  const color = remainingSec <= WARNING_THRESHOLD_SEC ? 'danger' : 'textMuted';
  const hasTimeLeft = status === 'recording' || status === 'paused';
  const maxScale = isCompact ? MAX_PINNED_TEXT_SCALE : undefined;
  return (
    <Column gap="xl" align="center">
      {!isCompact && <LiveWaveform isActive={status === 'recording'} />}
      <Column gap="none" align="center">
        <Text
          variant={isCompact ? 'code' : 'timer'}
          maxScale={maxScale}
          role="timer"
          aria-label={formatSpokenDuration(durationSec)}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatDuration(durationSec)}
        </Text>
        <Text color={color} maxScale={maxScale} align="center">
          <Text color={color} maxScale={maxScale} {...liveRegionProps}>
            {statusText}
          </Text>
          {hasTimeLeft && ` · ${t('timeLeft', { duration: formatDuration(remainingSec) })}`}
        </Text>
      </Column>
    </Column>
  );
}
