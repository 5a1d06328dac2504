import { NetworkError } from '@storytelling/client';
import type { MediaFile, MediaVariant } from '@storytelling/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../account/account-context';
import { useServices } from '../services';

/** Resolves a variant of `file` to a local URI, and tries again when the connection returns. */
export function useMediaUri(file: MediaFile, variant: MediaVariant) {
  const { media, syncStatus } = useAccount();
  const { reportError } = useServices();
  const isOnline = useStore(syncStatus, (status) => status.isOnline);
  const [result, setResult] = useState<{
    fileId: string;
    uri: string | null;
    hasFailed: boolean;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    media.getUri(file, variant, signal).then(
      (uri) => {
        if (!signal.aborted) setResult({ fileId: file.id, uri, hasFailed: false });
      },
      (error: unknown) => {
        if (signal.aborted) return;
        if (!(error instanceof NetworkError)) reportError(error);
        setResult({ fileId: file.id, uri: null, hasFailed: true });
      },
    );
    // The default reason is an exception, whose stack trace would be captured for every list row.
    return () => controller.abort('unmounted');
  }, [media, file, variant, isOnline, reportError]);

  const currentResult = result?.fileId === file.id ? result : undefined;
  return {
    uri: currentResult?.uri ?? media.peekUri(file, variant) ?? null,
    hasFailed: currentResult?.hasFailed ?? false,
  };
}
