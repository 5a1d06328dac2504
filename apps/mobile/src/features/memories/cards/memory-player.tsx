import type { Memory } from '@storytelling/domain';
import { VoicePlayer } from '../../audio';
import { useFirstFile } from './memory-thumbnail';

export function MemoryPlayer({ memory, size }: { memory: Memory; size?: 'large' }) {
  const file = useFirstFile(memory);
  return file ? <VoicePlayer file={file} title={memory.title} size={size} /> : null;
}
