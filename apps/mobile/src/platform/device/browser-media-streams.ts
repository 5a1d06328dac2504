export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Classifies a rejection of `getUserMedia`. */
export function getStreamFailureReason(error: unknown): 'denied' | 'unavailable' {
  return error instanceof Error && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
}
