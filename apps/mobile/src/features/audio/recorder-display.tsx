import { MAX_RECORDING_DURATION_SEC } from '@storytelling/domain';
import { useStore } from 'zustand';
import { formatDuration, useFormat, useMessages } from '../../i18n';
import { useServices } from '../../shell';
import { Banner, Column, Row, Text, useLiveRegion } from '../../ui';
import { PermissionNotice } from '../capture';
import { LiveWaveform } from './live-waveform';
import { messages } from './messages';
import { useIsRecorderReduced } from './use-is-recorder-reduced';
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
  const isNearLimit = remainingSec <= WARNING_THRESHOLD_SEC;
  const color = isNearLimit ? 'danger' : 'textMuted';
  const isSingleLine = useIsRecorderReduced() && isCompact;
  const hasTimeLeft =
    (status === 'recording' || status === 'paused') && (isNearLimit || !isSingleLine);
  const Layout = isSingleLine ? Row : Column;
  const textProps = { color, variant: isSingleLine ? 'small' : 'body' } as const;
  return (
    <Column gap="xl" align="center">
      {!isCompact && <LiveWaveform isActive={status === 'recording'} />}
      <Layout gap={isSingleLine ? 'md' : 'none'} align="center" style={{ maxWidth: '100%' }}>
        <Text
          variant={isCompact ? 'code' : 'timer'}
          role="timer"
          aria-label={formatSpokenDuration(durationSec)}
          style={{ fontVariant: ['tabular-nums'], flexShrink: 0 }}
        >
          {formatDuration(durationSec)}
        </Text>
        <Text {...textProps} align="center">
          <Text {...textProps} {...liveRegionProps}>
            {statusText}
          </Text>
          {hasTimeLeft && ` · ${t('timeLeft', { duration: formatDuration(remainingSec) })}`}
        </Text>
      </Layout>
    </Column>
  );
}
