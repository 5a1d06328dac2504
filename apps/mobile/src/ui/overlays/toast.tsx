import { SECOND_MS } from '@storytelling/domain';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { IconComponent } from '../icon';

const TOAST_DURATION_MS = 6 * SECOND_MS;
const ACTION_TOAST_DURATION_MS = 15 * SECOND_MS;

export interface Toast {
  message: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
  /** A later toast does not remove it: it shows again once that one is gone. */
  isUndo?: boolean;
}

interface ToastState {
  /** Only the last one shows, and only its timeout runs. */
  toasts: readonly Toast[];
  persistentToast: Toast | null;
  /** The last one renders the toasts. */
  outletIds: readonly string[];
}

function createToastStore() {
  const store = createStore<ToastState>(() => ({
    toasts: [],
    persistentToast: null,
    outletIds: [],
  }));
  return {
    ...store,
    showToast: (toast: Toast | null) =>
      store.setState(({ toasts }) => ({
        toasts: toasts.filter(({ isUndo }) => isUndo).concat(toast ?? []),
      })),
    dismissToast: (toast: Toast) =>
      store.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) })),
    clearToasts: () => store.setState({ toasts: [] }),
  };
}

const ToastContext = createContext<ReturnType<typeof createToastStore> | null>(null);

/** Holds the toasts, which the topmost `ToastOutlet` renders. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createToastStore);
  const toast = useStore(store, ({ toasts }) => toasts.at(-1));
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      // The Undo of an earlier change expires with that of the latest.
      () => (toast.isUndo ? store.clearToasts() : store.dismissToast(toast)),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore() {
  const store = use(ToastContext);
  if (!store) throw new Error('useToastStore requires a ToastProvider ancestor');
  return store;
}

/** Returns `showToast`. A toast is announced, replaces the previous one and outlives its screen. */
export function useToast(): (toast: Toast) => void {
  return useToastStore().showToast;
}

/** Returns `clearToasts`, which also removes every pending Undo. */
export function useClearToasts(): () => void {
  return useToastStore().clearToasts;
}

/** While a toast shows, a tab's content ends above it and so needs no room for the Add button. */
export function useHasToast(): boolean {
  return useStore(
    useToastStore(),
    (state) => state.toasts.length > 0 || state.persistentToast !== null,
  );
}

/** Shows `toast` beside any other, with no timeout and no Dismiss button, until it is null. */
export function usePersistentToast(toast: Toast | null): void {
  const store = useToastStore();
  useEffect(() => {
    store.setState({ persistentToast: toast });
    return () => store.setState({ persistentToast: null });
  }, [store, toast]);
}
