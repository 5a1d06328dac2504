import { act, renderHook } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';
import { usePausableStore } from './use-pausable-store';

test('a paused store renders nothing for a change, and has the latest state when it resumes', () => {
  const store = createStore(() => 'initial');
  const useObservedState = jest.fn(function useMirroredState(isPaused) {
    return useStore(usePausableStore(store, isPaused));
  });
  const { result, rerender } = renderHook(useObservedState, { initialProps: true });

  act(() => store.setState('whilePaused'));
  expect(useObservedState).toHaveBeenCalledTimes(1);
  rerender(false);
  expect(result.current).toBe('whilePaused');
  act(() => store.setState('afterResume'));
  expect(result.current).toBe('afterResume');
});
