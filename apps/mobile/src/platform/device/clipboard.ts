import { setStringAsync } from 'expo-clipboard';
import type { ClipboardService } from '../types';

export const clipboard: ClipboardService = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the write');
  },
};
