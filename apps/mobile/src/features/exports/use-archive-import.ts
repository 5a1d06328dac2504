import { archiveImportsApi, MAX_ARCHIVE_BYTES, type ArchiveImport } from '@storytelling/domain';
import { useEffect, useRef, useState } from 'react';
import {
  confirmBeforeUnload,
  useAccount,
  useAction,
  useEndpointQuery,
  useRequireWriteAccess,
  useServices,
} from '../../shell';
import { useIsOnline } from '../connection';
import { getPollIntervalMs } from './job-progress';
import { uploadArchive, type UploadProgress } from './upload-archive';

function getSizeFailure(bytes: number): ArchiveImport['failureReason'] {
  if (bytes === 0) return 'damaged';
  return bytes > MAX_ARCHIVE_BYTES ? 'too_large' : null;
}

export function useArchiveImport() {
  const { api } = useAccount();
  const { fetch, filePicker, scheduler } = useServices();
  const requireWriteAccess = useRequireWriteAccess();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [sizeFailure, setSizeFailure] = useState<ArchiveImport['failureReason']>(null);
  const controllerRef = useRef<AbortController>(null);
  const query = useEndpointQuery(
    archiveImportsApi.listImports,
    {},
    {
      enabled: useIsOnline(),
      gcTime: 0,
      refetchInterval: ({ state }) => getPollIntervalMs(state.data?.imports),
    },
  );

  const upload = useAction(async () => {
    setProgress(null);
    if (!requireWriteAccess()) return;
    const [file] = await filePicker.pickFiles(['zip'], { multiple: false });
    if (!file) return;
    const failure = getSizeFailure(file.size);
    setSizeFailure(failure);
    if (failure) return;
    const { signal } = (controllerRef.current = new AbortController());
    const context = { api, fetch, scheduler, signal, onProgress: setProgress };
    const allowUnload = confirmBeforeUnload();
    await uploadArchive(context, file).finally(allowUnload).finally(query.refetch);
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  const latestImport = sizeFailure ? undefined : query.data?.imports[0];
  return {
    upload,
    uploadProgress: upload.isPending ? progress : null,
    cancelUpload: () => controllerRef.current?.abort(),
    latestImport,
    failureReason: sizeFailure ?? latestImport?.failureReason,
  };
}
