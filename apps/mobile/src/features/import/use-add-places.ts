import type { StoryView } from '@storytelling/client';
import { useAccount, useAction, useStoryId } from '../../shell';
import { buildPlaceChange, useDescribePosition } from '../places';
import type { AddedFile } from './import-store';

export function hasPlaceOffer(view: StoryView, { memoryId, position }: AddedFile): boolean {
  return position !== null && view.tables.memory.get(memoryId)?.placeId === null;
}

/** Saves the positions that the user accepts. Photos taken within about 100 m share one place. */
export function useAddPlaces() {
  const account = useAccount();
  const storyId = useStoryId();
  const describePosition = useDescribePosition();

  async function addPlaces(files: readonly AddedFile[]): Promise<void> {
    const placeIdsByCell = new Map<string, string | null>();
    for (const file of files) {
      const { memoryId: entityId, position } = file;
      if (!position) continue;
      const cell = `${position.latitude.toFixed(3)},${position.longitude.toFixed(3)}`;
      const place = placeIdsByCell.has(cell) ? null : await describePosition(position);
      // The memory can be edited or deleted during the lookup.
      const state = account.getStoryStore(storyId).getState();
      if (state.status !== 'ready' || !hasPlaceOffer(state.view, file)) continue;
      const change = buildPlaceChange(state.view, null, place);
      if (!change) continue;
      const placeId = placeIdsByCell.get(cell) ?? change.placeId;
      await account.commit(storyId, {
        mutations: [
          ...change.mutations,
          { entity: 'memory', entityId, operation: 'update', fields: { placeId } },
        ],
      });
      placeIdsByCell.set(cell, placeId);
    }
  }

  return useAction(addPlaces, { hasErrorToast: true });
}
