import { answerLinksApi } from '@storytelling/domain';
import { useEndpointQuery, useStoryId } from '../../shell';
import { useIsOnline } from '../connection';

/** Queries the user's valid links, or for the owner everyone's. */
export function useLinks() {
  const input = { params: { storyId: useStoryId() } };
  return useEndpointQuery(answerLinksApi.listLinks, input, { enabled: useIsOnline() });
}
