import { historyApi, type Revision } from '@storytelling/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccount, useStory, useStoryId } from '../../shell';
import { useIsOnline, useRefetchOnChange } from '../connection';

export interface RevisedRow {
  entity: 'story' | 'memory' | 'event' | 'album' | 'place' | 'comment';
  entityId: string;
}

export type RowRevision = Revision & RevisedRow;

type RowCursor = RevisedRow & { beforeId?: number };

/** Pages through the revisions of several rows, newest first. */
export function useRevisions(rows: readonly RevisedRow[]) {
  const { api } = useAccount();
  const storyId = useStoryId();

  async function fetchRowPage({ beforeId, ...row }: RowCursor) {
    const { revisions, hasMore } = await api.call(historyApi.listRevisions, {
      params: { storyId, ...row },
      query: beforeId === undefined ? {} : { beforeId },
    });
    return {
      revisions: revisions.map((revision): RowRevision => ({ ...revision, ...row })),
      nextCursors: hasMore ? [{ ...row, beforeId: revisions.at(-1)?.id }] : [],
    };
  }

  const query = useInfiniteQuery({
    queryKey: [historyApi.listRevisions.path, storyId, rows],
    initialPageParam: rows,
    queryFn: ({ pageParam }) => Promise.all(pageParam.map(fetchRowPage)),
    getNextPageParam(rowPages) {
      const cursors = rowPages.flatMap(({ nextCursors }) => nextCursors);
      return cursors.length > 0 ? cursors : null;
    },
    // A stale list would shift under the user's finger when the current one arrives.
    gcTime: 0,
  });
  // An edit that was still queued leaves its revision once it reaches the server.
  useRefetchOnChange(
    query,
    useStory((view) => rows.some(({ entityId }) => view.syncStates.has(entityId))),
  );
  useRefetchOnChange(query, useIsOnline());

  const revisions = query.data?.pages
    .flat()
    .flatMap((rowPage) => rowPage.revisions)
    .sort((left, right) => right.id - left.id);
  return { query, revisions };
}
