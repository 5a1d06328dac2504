import { createStore } from 'zustand/vanilla';
import { ApiError, NetworkError } from '../errors';
import type { ClientServices } from '../services';
import type { TaskScope } from '../tasks';
import type { ApiClient } from '../types';
import { sendRequest } from './send-request';

export type Connection = ReturnType<typeof createConnection>;

/** An account's API client, and what its responses say about the network and the session. */
export function createConnection(
  services: ClientServices,
  scope: TaskScope,
  readToken: () => Promise<string | null>,
) {
  const state = createStore(() => ({ isOnline: true, isExpired: false }));

  function setOnline(isOnline: boolean): void {
    if (state.getState().isOnline !== isOnline && !scope.isClosed()) state.setState({ isOnline });
  }

  const api: ApiClient = {
    async call(endpoint, input, { signal } = {}) {
      const token = await readToken();
      if (token === null) {
        state.setState({ isExpired: true });
        throw new ApiError(401, 'unauthenticated', 'Secure storage holds no session token');
      }
      try {
        const response = await sendRequest({ services, scope }, endpoint, input, { token, signal });
        setOnline(true);
        return response;
      } catch (error) {
        // A 401 for a token that a sign-in has replaced since says nothing about the new session.
        if (hasProblemCode(error, 'unauthenticated') && token === (await readToken())) {
          state.setState({ isExpired: true });
        }
        if (!signal?.aborted) setOnline(!(error instanceof NetworkError));
        throw error;
      }
    },
  };
  return { api, state, readToken };
}

export function hasProblemCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}
