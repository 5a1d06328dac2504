import { createContext } from 'react';

/** Tells the frame around the feed whether its selection mode is active. */
export const SelectionListenerContext = createContext<((isActive: boolean) => void) | null>(null);
