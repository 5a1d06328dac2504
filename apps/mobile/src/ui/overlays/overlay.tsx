import { useEffect, useId } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useHistoryChange } from './use-history-change';

/** The ids of the visible overlays, the topmost last. */
const overlayStack = createStore<{ ids: string[] }>(() => ({ ids: [] }));

/** A transparent modal that is hidden from screen readers while another one covers it. */
export function Overlay(modalProps: ModalProps & { visible: boolean; onRequestClose: () => void }) {
  const id = useId();
  const { visible, onRequestClose } = modalProps;
  // A tab stays mounted when the browser leaves it, so its overlay would cover the next screen.
  useHistoryChange(visible, onRequestClose);
  const isCovered = useStore(overlayStack, ({ ids }) => ids.includes(id) && ids.at(-1) !== id);
  useEffect(() => {
    if (!visible) return;
    overlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      overlayStack.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id, visible]);
  // On a phone the covering overlay is a descendant, and the system hides the covered one.
  return <Modal transparent aria-hidden={Platform.OS === 'web' && isCovered} {...modalProps} />;
}
