/** A phone has no browser history, and `Modal` handles Android's back button by itself. */
export const useBrowserBack: (
  isEnabled: boolean,
  isTopmost: boolean,
  onBack: () => void,
) => void = () => undefined;
