import { createContext, use, useEffect, useId } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useBrowserBack } from './use-browser-back';

/** The visible overlays, the topmost last. */
const overlayStack = createStore<{ id: string; isDialog: boolean }[]>(() => []);

const OverlayIdContext = createContext<string | null>(null);

/** While `isEnabled`, whether a dialog lies above the caller's screen or overlay. */
export function useIsUnderDialog(isEnabled: boolean): boolean {
  const id = use(OverlayIdContext);
  return useStore(overlayStack, (overlays) => {
    const index = overlays.findIndex((overlay) => overlay.id === id);
    return isEnabled && overlays.slice(index + 1).some(({ isDialog }) => isDialog);
  });
}

type OverlayProps = ModalProps & {
  visible: boolean;
  onRequestClose: () => void;
  isDialog?: boolean;
};

/** A transparent modal that is hidden from screen readers while another one covers it. */
export function Overlay({ isDialog = false, ...modalProps }: OverlayProps) {
  const id = useId();
  const { visible, onRequestClose } = modalProps;
  const isCovered = useStore(overlayStack, (overlays) =>
    overlays.slice(0, -1).some((overlay) => overlay.id === id),
  );
  useBrowserBack(visible, !isCovered, onRequestClose);
  useEffect(() => {
    if (!visible) return;
    overlayStack.setState((overlays) => [...overlays, { id, isDialog }], true);
    return () =>
      overlayStack.setState((overlays) => overlays.filter((overlay) => overlay.id !== id), true);
  }, [id, visible, isDialog]);
  // On a phone the covering overlay is a descendant, and the system hides the covered one.
  return (
    <OverlayIdContext value={id}>
      <Modal transparent aria-hidden={Platform.OS === 'web' && isCovered} {...modalProps} />
    </OverlayIdContext>
  );
}
