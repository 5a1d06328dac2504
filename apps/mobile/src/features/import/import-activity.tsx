import { router } from 'expo-router';
import FolderUp from 'lucide-react-native/icons/folder-up';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { routes, useStoryId } from '../../shell';
import { Banner, getContentColumnStyle, spacing } from '../../ui';
import { DropTarget } from './drop-target';
import { entryMessages } from './entry-messages';
import { useImportStore, useOpenImport, type ImportRun } from './import-store';

function RunBanner({ run }: { run: ImportRun }) {
  const t = useMessages(entryMessages);
  const storyId = useStoryId();
  const { stop, finishedCount, totalCount, failures } = run;
  const problem =
    finishedCount < totalCount
      ? t('stopped')
      : failures.length > 0 && t('finishedWithFailures', { count: failures.length });
  return (
    <View style={[getContentColumnStyle(), { paddingBottom: spacing.sm }]}>
      <Banner
        tone={!stop && problem ? 'warning' : 'neutral'}
        icon={FolderUp}
        message={stop ? t('progress', { finishedCount, totalCount }) : problem || t('finished')}
        action={{ label: t('review'), onPress: () => router.navigate(routes.import(storyId)) }}
      />
    </View>
  );
}

/** In a story's frame: takes dropped files, and links to an import until it has been reviewed. */
export function ImportActivity() {
  const run = useStore(useImportStore(), (state) => state.run);
  return (
    <>
      {run && <RunBanner run={run} />}
      <DropTarget onDrop={useOpenImport()} />
    </>
  );
}
