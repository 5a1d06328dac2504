import { speak, stop } from 'expo-speech';
import { reportError } from '../report-error';
import type { SpeechService } from '../types';

export const speech: SpeechService = {
  async speakText(text, language) {
    // `speak` would queue the text behind the current one.
    await stop();
    await new Promise<void>((resolve) => {
      const onEnd = () => resolve();
      speak(text, { language, onDone: onEnd, onStopped: onEnd, onError: onEnd });
    });
  },
  stopSpeaking() {
    stop().catch(reportError);
  },
};
