import type { OpenPlayback } from './audio-drivers';

// Safari lets an element play without a gesture only after a gesture has played that same element.
let sharedElement: HTMLAudioElement | undefined;

export const openPlayback: OpenPlayback = (uri, onUpdate) => {
  const element = (sharedElement ??= new Audio());
  const subscription = new AbortController();
  const listenersByEvent = {
    playing: () => onUpdate({ status: 'playing' }),
    waiting: () => onUpdate({ status: 'loading' }),
    pause: () => element.ended || element.error || onUpdate({ status: 'paused' }),
    ended: () => onUpdate({ status: 'ended' }),
    error: () => onUpdate({ status: 'failed' }),
    timeupdate: () => element.readyState > 0 && onUpdate({ positionSec: element.currentTime }),
    // The duration of a MediaRecorder's WebM is Infinity until it has been read to its end.
    durationchange: () =>
      Number.isFinite(element.duration) && onUpdate({ durationSec: element.duration }),
  };
  for (const [event, listener] of Object.entries(listenersByEvent)) {
    element.addEventListener(event, listener, { signal: subscription.signal });
  }
  element.src = uri;

  return {
    play() {
      // The `error` and `pause` events report every other rejection.
      element.play().catch((error: unknown) => {
        const isBlocked = error instanceof Error && error.name === 'NotAllowedError';
        if (isBlocked && !subscription.signal.aborted) onUpdate({ status: 'paused' });
      });
    },
    pause: () => element.pause(),
    seekTo(positionSec) {
      element.currentTime = positionSec;
    },
    release() {
      subscription.abort();
      element.removeAttribute('src');
      element.load();
      // A position set before the file loaded would otherwise apply to the next file.
      element.currentTime = 0;
    },
  };
};
