import type { MediaFile } from '@storytelling/domain';
import { useEffect, useState } from 'react';
import { useAccount, useMediaUnavailableReason, useServices } from '../../shell';
import { PlayerControls, type PlayerAppearance } from './player-controls';

/** True when the server cannot serve `file` yet and this device has no copy of it. */
function useIsFileMissing(file: MediaFile): boolean {
  const { media } = useAccount();
  const { reportError } = useServices();
  const [missingFileId, setMissingFileId] = useState<string | null>(null);
  const isReady = file.status === 'ready';
  useEffect(() => {
    if (isReady) return;
    media
      .getUri(file, 'full')
      .then((uri) => setMissingFileId(uri === null ? file.id : null), reportError);
  }, [media, file, isReady, reportError]);
  return !isReady && missingFileId === file.id;
}

/** Plays a file of the open story. Nothing is downloaded until the user presses Play. */
export function VoicePlayer({ file, ...appearance }: PlayerAppearance & { file: MediaFile }) {
  const { media } = useAccount();
  const unavailableReason = useMediaUnavailableReason(file);
  return (
    <PlayerControls
      {...appearance}
      source={{
        id: file.id,
        file,
        durationSec: file.durationSec,
        getUri: () => media.getPlaybackUri(file),
      }}
      peaks={file.waveformPeaks}
      isConverted={file.status === 'ready'}
      unavailableReason={useIsFileMissing(file) ? unavailableReason : null}
    />
  );
}

interface LocalVoicePlayerProps extends PlayerAppearance {
  /** In the `FileStore`. */
  path: string;
  durationSec?: number | null;
  peaks?: readonly number[] | null;
}

/** Plays a file on this device. It needs no account. */
export function LocalVoicePlayer({
  path,
  durationSec = null,
  peaks = null,
  ...appearance
}: LocalVoicePlayerProps) {
  const { fileStore } = useServices();
  return (
    <PlayerControls
      {...appearance}
      key={path}
      source={{ id: path, durationSec, getUri: () => fileStore.getUri(path) }}
      peaks={peaks}
      isConverted={false}
    />
  );
}
