import type { LifecycleService } from '../types';

export function createLifecycle(_serverUrl: string): LifecycleService {
  return {
    subscribeToEvents(listener) {
      const subscription = new AbortController();
      const options = { signal: subscription.signal };
      const notifyVisibility = () => listener(document.hidden ? 'background' : 'foreground');
      window.addEventListener('online', () => listener('reconnect'), options);
      window.addEventListener('offline', () => listener('disconnect'), options);
      document.addEventListener('visibilitychange', notifyVisibility, options);
      return () => subscription.abort();
    },
  };
}
