import type { Endpoint, EndpointInput, EndpointResponse } from '@storytelling/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { use } from 'react';
import { useClient, useServices } from '../services';
import { AccountContext } from './account-context';

/** Sends the session token, except on a public route. */
function useApi() {
  const client = useClient();
  return (use(AccountContext) ?? client).api;
}

export function getEndpointQueryKey<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
  return [endpoint.path, input];
}

/** Reads an online-only endpoint. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: Omit<UseQueryOptions<EndpointResponse<E>>, 'queryKey' | 'queryFn'>,
) {
  const api = useApi();
  return useQuery<EndpointResponse<E>>({
    ...options,
    queryKey: getEndpointQueryKey(endpoint, input),
    queryFn: ({ signal }) => api.call(endpoint, input, { signal }),
  });
}

/** Calls an online-only endpoint. A success refreshes every query and the replica in the background. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  options?: Omit<UseMutationOptions<EndpointResponse<E>, Error, EndpointInput<E>>, 'mutationFn'>,
) {
  const api = useApi();
  const account = use(AccountContext);
  const queryClient = useQueryClient();
  const { reportError } = useServices();
  return useMutation({
    ...options,
    mutationFn: async (input: EndpointInput<E>) => {
      const response = await api.call(endpoint, input);
      Promise.all([queryClient.invalidateQueries(), account?.synchronize()]).catch(reportError);
      return response;
    },
  });
}
