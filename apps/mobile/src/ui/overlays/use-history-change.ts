/** A phone has no browser history, and `Modal` handles Android's back button by itself. */
export const useHistoryChange: (isEnabled: boolean, onChange: () => void) => void = () => undefined;
