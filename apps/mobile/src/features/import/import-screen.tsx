import { canAddContent } from '@storytelling/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ForbiddenScreen, LoadingScreen, useIsStoryComplete, useStory } from '../../shell';
import { DropTarget } from './drop-target';
import { FileSources } from './file-sources';
import { ImportReport } from './import-report';
import { stageFiles, useImportStore } from './import-store';
import { StagedFiles } from './staged-files';

function ImportStep() {
  const { stagedFiles, run } = useStore(useImportStore());
  // Duplicates can be recognized only once the whole story is on the device.
  const isStoryComplete = useIsStoryComplete();
  if (stagedFiles.length > 0 && !run?.stop)
    return isStoryComplete ? <StagedFiles /> : <LoadingScreen />;
  return run ? <ImportReport run={run} /> : <FileSources />;
}

export function ImportScreen() {
  const store = useImportStore();
  const canAdd = useStory((view) => canAddContent(view.actor));
  // Files that the user left without confirming must not join a later import unnoticed.
  useEffect(
    () => () => {
      if (!store.getState().run) store.setState(store.getInitialState());
    },
    [store],
  );
  if (!canAdd) return <ForbiddenScreen />;
  return (
    <>
      <ImportStep />
      <DropTarget onDrop={(files) => stageFiles(store, files)} />
    </>
  );
}
