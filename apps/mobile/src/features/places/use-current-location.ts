import type { Position } from '@storytelling/domain';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../shell';

/** Requests the location permission and then the device's position, on demand. */
export function useCurrentLocation(onFound: (position: Position) => void) {
  const { permissions, location, reportError } = useServices();
  const lookup = useMutation({
    mutationFn: async () => {
      const status = await permissions.requestPermission('location');
      return {
        status,
        position: status === 'granted' ? await location.getCurrentPosition() : null,
      };
    },
    onSuccess: ({ position }) => position && onFound(position),
    onError: reportError,
  });
  const hasFailed = lookup.isError || lookup.data?.position === null;
  return {
    findLocation: () => lookup.mutate(),
    clearProblem: lookup.reset,
    isPending: lookup.isPending,
    problem: hasFailed ? (lookup.data?.status === 'denied' ? 'denied' : 'unavailable') : null,
  } as const;
}
