import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../../platform';
import { useServices } from '../../shell';
import { importImages, type ImageImportOptions } from './import-images';
import type { ImportFailure } from './import-result';
import type { ImportProgress } from './import-status';

const NO_EXCESS = { excessCount: 0, excessFiles: [] as readonly PickedFile[] };

/** Runs one `importImages` at a time, and stops when the component unmounts. */
export function useImageImport({
  draftStore,
  getRemainingCount,
  onImport,
  acceptsPdf,
}: Pick<ImageImportOptions, 'draftStore' | 'getRemainingCount' | 'onImport' | 'acceptsPdf'>) {
  const { photos, reportError } = useServices();
  const [mutex] = useState(() => new Mutex());
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failures, setFailures] = useState<readonly ImportFailure[]>([]);
  const [excess, setExcess] = useState(NO_EXCESS);
  const clearExcess = () => setExcess(NO_EXCESS);
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function importFiles(files: readonly PickedFile[]): void {
    if (files.length === 0) return;
    if (!mutex.isLocked()) {
      setFailures([]);
      clearExcess();
    }
    const options: ImageImportOptions = {
      photos,
      acceptsPdf,
      reportError,
      draftStore,
      getRemainingCount: () => (isMountedRef.current ? getRemainingCount() : 0),
      onImport: (image) => {
        if (isMountedRef.current) onImport(image);
      },
      onFailure: (failure) => setFailures((previous) => [...previous, failure]),
      onExcess: (count, omittedFiles) =>
        setExcess(({ excessCount, excessFiles }) => ({
          excessCount: excessCount + count,
          excessFiles: excessFiles.concat(omittedFiles),
        })),
      onProgress: (finishedCount, totalCount) => setProgress({ finishedCount, totalCount }),
    };
    mutex
      .runExclusive(() => importImages(options, files).finally(() => setProgress(null)))
      .catch(reportError);
  }

  return { importFiles, progress, failures, ...excess, clearExcess };
}
