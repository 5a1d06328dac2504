import { EXPORT_TTL_HOURS, exportsApi, type ExportFormat } from '@storytelling/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { sharedMessages, useDescribeError, useLocale, useMessages } from '../../i18n';
import { routes, useEndpointMutation, useEndpointQuery, useStory, useStoryId } from '../../shell';
import { Banner, Button, Card, Column, FieldError, Screen, Text } from '../../ui';
import { OfflineNote, useIsOnline } from '../connection';
import { ExportCard } from './export-card';
import { FormatHeading } from './format-heading';
import { getPollIntervalMs } from './job-progress';
import { exportMessages } from './messages';

function FormatCard({ format, children }: { format: ExportFormat; children: ReactNode }) {
  const t = useMessages(exportMessages);
  return (
    <Card>
      <Column gap="md">
        <FormatHeading format={format} headingLevel={2} />
        <Text color="textMuted">{t(`description.${format}`)}</Text>
        {children}
      </Column>
    </Card>
  );
}

export function ExportScreen() {
  const t = useMessages(exportMessages);
  const tShared = useMessages(sharedMessages);
  const describeError = useDescribeError();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const params = { storyId: useStoryId() };
  const subjectName = useStory((view) => view.story.subjectName);
  const hasUnsentChanges = useStory((view) => view.syncStates.size > 0);
  const query = useEndpointQuery(
    exportsApi.listExports,
    { params },
    { enabled: isOnline, refetchInterval: ({ state }) => getPollIntervalMs(state.data?.exports) },
  );
  const creation = useEndpointMutation(exportsApi.createExport);
  const storyExports = query.data?.exports ?? [];
  const hasExports = storyExports.length > 0;
  const isArchivePending = storyExports.some(
    ({ format, status }) => format === 'zip' && status === 'pending',
  );

  return (
    // A new export appears at the top, and the new key scrolls there.
    <Screen key={storyExports[0]?.id} title={t('title')} subtitle={subjectName}>
      {hasUnsentChanges && <Banner message={t('unsentChanges')} />}
      {isOnline && query.isError && (
        <Banner
          message={t('listFailed')}
          action={{ label: tShared('retry'), onPress: () => void query.refetch() }}
        />
      )}
      {hasExports && (
        <Column gap="xs">
          <Text variant="heading" headingLevel={2}>
            {t('yourExports')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('retention', { count: EXPORT_TTL_HOURS })}
          </Text>
        </Column>
      )}
      {storyExports.map((storyExport, index) => (
        <ExportCard
          key={storyExport.id}
          storyExport={storyExport}
          isLatest={index === 0}
          refetchExports={query.refetch}
        />
      ))}
      <Text variant={hasExports ? 'heading' : 'story'}>
        {t(hasExports ? 'makeAnother' : 'introduction')}
      </Text>
      <FormatCard format="zip">
        <OfflineNote />
        <FieldError message={isOnline && creation.error ? describeError(creation.error) : null} />
        <Button
          label={t('createArchive')}
          variant={hasExports ? 'secondary' : 'primary'}
          isDisabled={!isOnline}
          isBusy={creation.isPending || isArchivePending}
          onPress={() => creation.mutate({ params, body: { format: 'zip', language } })}
        />
      </FormatCard>
      <FormatCard format="pdf">
        <Button
          label={t('makeBook')}
          variant="secondary"
          onPress={() => router.push(routes.book(params.storyId))}
        />
      </FormatCard>
    </Screen>
  );
}
