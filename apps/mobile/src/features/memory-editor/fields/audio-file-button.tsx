import { readFileNameDate } from '@storytelling/domain';
import FileHeadphone from 'lucide-react-native/icons/file-headphone';
import { useState } from 'react';
import { useLocale, useMessages } from '../../../i18n';
import type { PickedFile } from '../../../platform';
import { useAccount, useAction, useServices } from '../../../shell';
import { Button, Column, createDateInput, FieldError } from '../../../ui';
import { importAudioFile, ImportStatus, useFileDrop, type ImportFailure } from '../../capture';
import { messages } from '../messages';
import type { EditorProps } from '../use-memory-editor';

/** Imports a picked or dropped audio file, and prefills the date that its name states. */
export function AudioFileButton({ editor: { draft } }: EditorProps) {
  const t = useMessages(messages);
  const { locale } = useLocale();
  const account = useAccount();
  const { filePicker } = useServices();
  const [failures, setFailures] = useState<ImportFailure[]>([]);

  const importAudio = useAction(async (droppedFiles?: PickedFile[]) => {
    const [pickedFile] =
      droppedFiles ?? (await filePicker.pickFiles(['audio'], { multiple: false }));
    if (!pickedFile) return;
    setFailures([]);
    const result = await importAudioFile(account, pickedFile);
    if (!result.ok) return setFailures([{ name: pickedFile.name, reason: result.reason }]);
    const { file, durationSec } = result;
    const { audio, date } = draft.getValue();
    // A recording that started during the import must not be replaced.
    if (audio) return;
    draft.update({
      audio: { path: file.path, file, durationSec, peaks: null },
      date: date.text ? date : createDateInput(readFileNameDate(pickedFile.name), locale),
    });
  });
  useFileDrop(importAudio.run);

  return (
    <Column gap="sm" style={{ maxWidth: '100%' }}>
      <Button
        label={t('importAudio')}
        icon={FileHeadphone}
        variant="text"
        isCompact
        style={{ alignSelf: 'center' }}
        isBusy={importAudio.isPending}
        onPress={importAudio.run}
      />
      <ImportStatus failures={failures} />
      <FieldError message={importAudio.errorMessage} />
    </Column>
  );
}
