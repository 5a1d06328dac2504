import { joinDetails } from '@storytelling/domain';
import Check from 'lucide-react-native/icons/check';
import FolderUp from 'lucide-react-native/icons/folder-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useStore } from 'zustand';
import { sharedMessages, useMessages } from '../../i18n';
import { useStory } from '../../shell';
import {
  Banner,
  Button,
  Card,
  Column,
  FieldError,
  IconCircle,
  ProgressBar,
  Row,
  Screen,
  spacing,
  Text,
  useGoBack,
  useLiveRegion,
  useTheme,
} from '../../ui';
import { List } from '../../ui/layout/list';
import { ImportStatus } from '../capture';
import { AddedFileRow } from './added-file-row';
import { entryMessages } from './entry-messages';
import { useImportStore, type AddedFile, type ImportRun } from './import-store';
import { messages } from './messages';
import { hasPlaceOffer, useAddPlaces } from './use-add-places';

/** A string is a section's heading. */
type ReportRow = string | AddedFile | ImportRun['failures'][number];

function ReportRowView({ row }: { row: ReportRow }) {
  const t = useMessages(messages);
  if (typeof row === 'string') {
    return (
      <Text variant="heading" headingLevel={2} style={{ paddingTop: spacing.lg }}>
        {row}
      </Text>
    );
  }
  if ('memoryId' in row) return <AddedFileRow file={row} />;
  const { name, reason } = row;
  if (reason === 'video') return <FieldError message={t('video', { name })} />;
  return <ImportStatus failures={[{ name, reason }]} />;
}

function RunSummary({ run }: { run: ImportRun }) {
  const t = useMessages(messages);
  const { stop, finishedCount, totalCount, duplicateCount, addedFiles } = run;
  const { isNarrow } = useTheme();
  const addPlaces = useAddPlaces();
  const stagedCount = useStore(useImportStore(), (state) => state.stagedFiles.length);
  const offerCount = useStory((view) =>
    stop ? 0 : addedFiles.filter((file) => hasPlaceOffer(view, file)).length,
  );
  const progressText = useMessages(entryMessages)('progress', { finishedCount, totalCount });
  const addedText = t('addedTitle', { count: addedFiles.length });
  const details = joinDetails(
    stop && addedFiles.length > 0 && addedText,
    duplicateCount > 0 && t('duplicateCount', { count: duplicateCount }),
    stagedCount > 0 && t('queuedCount', { count: stagedCount }),
  );
  const liveRegionProps = useLiveRegion(stop ? null : addedText);
  const isSuccess = !stop && addedFiles.length + duplicateCount > 0;
  return (
    <Column gap="sm">
      <Card>
        <Row gap="lg">
          {!isNarrow && (
            <IconCircle
              icon={isSuccess ? Check : FolderUp}
              tone={isSuccess ? 'success' : 'accent'}
              size={48}
            />
          )}
          <Column gap="none" isFlexible {...liveRegionProps} aria-busy={stop !== null}>
            <Text variant="heading" headingLevel={2}>
              {stop ? progressText : addedText}
            </Text>
            {details !== '' && (
              <Text variant="caption" color="textMuted">
                {details}
              </Text>
            )}
          </Column>
        </Row>
        {stop && (
          <>
            <ProgressBar label={progressText} fraction={finishedCount / totalCount} />
            <Text variant="caption" color="textMuted">
              {t('runningHint')}
            </Text>
          </>
        )}
      </Card>
      {offerCount > 0 && (
        <Banner
          tone="accent"
          icon={MapPin}
          message={t('positionCount', { count: offerCount })}
          action={{ label: t('addPlaces'), onPress: () => addPlaces.run(addedFiles) }}
        />
      )}
    </Column>
  );
}

export function ImportReport({ run }: { run: ImportRun }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const goBack = useGoBack();
  const store = useImportStore();
  const { stop, failures, addedFiles } = run;
  const rows: ReportRow[] = [
    ...(failures.length > 0 ? [t('failureCount', { count: failures.length }), ...failures] : []),
    ...(addedFiles.length > 0 ? [t('reviewTitle'), ...addedFiles] : []),
  ];
  const dismissReport = () => store.setState({ run: null, albumId: null });
  const closeScreen = () => {
    goBack();
    dismissReport();
  };
  return (
    <Screen
      title={useMessages(entryMessages)('importPhotos')}
      isScrollable={false}
      footer={
        stop ? (
          <Button label={t('stop')} variant="secondary" onPress={stop} />
        ) : (
          <Row isWrapping>
            <Button
              label={t('importMore')}
              variant="secondary"
              style={{ flexGrow: 1 }}
              onPress={dismissReport}
            />
            <Button label={tShared('done')} style={{ flexGrow: 1 }} onPress={closeScreen} />
          </Row>
        )
      }
    >
      <List
        data={rows}
        gap={spacing.sm}
        estimatedItemSize={82}
        keyExtractor={(row, index) =>
          typeof row !== 'string' && 'memoryId' in row ? row.memoryId : String(index)
        }
        renderItem={({ item }) => <ReportRowView row={item} />}
        ListHeaderComponent={<RunSummary run={run} />}
      />
    </Screen>
  );
}
