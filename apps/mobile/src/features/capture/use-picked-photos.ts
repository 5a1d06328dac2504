import type { AccountClient } from '@storytelling/client';
import { MAX_PHOTOS_PER_BATCH } from '@storytelling/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../../platform';
import { useAccount, useAction, useRequireWriteAccess, useServices } from '../../shell';

/** Files on their way to the photo editor, since a route parameter cannot hold them. */
const pickedFilesByAccount = new WeakMap<AccountClient, readonly PickedFile[]>();

/**
 * Returns a function that opens the photo library, then the editor at `editorPath` with the
 * picked files. Without the permission it opens the editor, which explains the refusal.
 */
export function usePickPhotosForEditor(editorPath: string): () => void {
  const account = useAccount();
  const { permissions, photos } = useServices();
  const requireWriteAccess = useRequireWriteAccess();
  const pickPhotos = async () => {
    if (!requireWriteAccess()) return;
    if ((await permissions.requestPermission('photos')) === 'granted') {
      const files = await photos.pickPhotos(MAX_PHOTOS_PER_BATCH);
      if (files.length === 0) return;
      pickedFilesByAccount.set(account, files);
    }
    router.navigate(editorPath);
  };
  return useAction(pickPhotos, { hasErrorToast: true }).run;
}

/** Calls `onReceive` on mount if `usePickPhotosForEditor` opened the screen. */
export function useReceivePickedPhotos(onReceive: (files: readonly PickedFile[]) => void): void {
  const account = useAccount();
  const receiveFiles = useEffectEvent(onReceive);
  useEffect(() => {
    const files = pickedFilesByAccount.get(account);
    pickedFilesByAccount.delete(account);
    if (files) receiveFiles(files);
  }, [account]);
}
