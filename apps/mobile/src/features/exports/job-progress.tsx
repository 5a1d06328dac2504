import { SECOND_MS } from '@storytelling/domain';
import { Column, ProgressBar, Text } from '../../ui';

/** The `refetchInterval` of a query that lists jobs. */
export function getPollIntervalMs(jobs: readonly { status: string }[] = []): number | false {
  return jobs.some(({ status }) => status === 'pending') && SECOND_MS;
}

export function JobProgress({
  label,
  percent,
  hint,
}: {
  label: string;
  percent: number;
  hint: string;
}) {
  return (
    <Column gap="sm">
      <Text variant="captionStrong">{label}</Text>
      <ProgressBar label={label} fraction={percent / 100} />
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    </Column>
  );
}
