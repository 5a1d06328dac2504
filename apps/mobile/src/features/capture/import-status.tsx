import { useMessages } from '../../i18n';
import { Column, FieldError, ProgressBar, Text } from '../../ui';
import type { ImportFailure } from './import-result';
import { messages } from './messages';

export interface ImportProgress {
  finishedCount: number;
  totalCount: number;
}

interface ImportStatusProps {
  progress?: ImportProgress | null;
  failures: readonly ImportFailure[];
}

/** Shows the progress of an import, and names each file that failed with its reason. */
export function ImportStatus({ progress, failures }: ImportStatusProps) {
  const t = useMessages(messages);
  if (!progress && failures.length === 0) return null;
  return (
    <Column gap="sm">
      {progress && (
        <>
          <Text variant="caption" color="textMuted">
            {t('preparing', progress)}
          </Text>
          <ProgressBar
            label={t('preparing', progress)}
            fraction={progress.finishedCount / progress.totalCount}
          />
        </>
      )}
      {failures.map(({ name, reason }, index) => (
        <FieldError key={index} message={t(`failure.${reason}`, { name })} />
      ))}
    </Column>
  );
}
