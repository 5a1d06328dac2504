import { useEffect, useRef } from 'react';

/** Refreshes an online-only query when `replicaValue`, which a sync keeps current, changes. */
export function useRefetchOnChange({ refetch }: { refetch: () => unknown }, replicaValue: unknown) {
  const previousValueRef = useRef(replicaValue);
  useEffect(() => {
    if (previousValueRef.current !== replicaValue) refetch();
    previousValueRef.current = replicaValue;
  }, [refetch, replicaValue]);
}
