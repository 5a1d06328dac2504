import type { Memory } from '@storytelling/domain';
import { VoicePlayer } from '../../audio';
import { useMemoryText } from '../use-memory-text';
import { useFirstFile } from './memory-thumbnail';

export function MemoryPlayer({ memory, size }: { memory: Memory; size?: 'large' }) {
  const file = useFirstFile(memory);
  const { findTitle } = useMemoryText();
  return file ? <VoicePlayer file={file} title={findTitle(memory)} size={size} /> : null;
}
