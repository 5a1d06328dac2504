export function subscribeToUncaughtErrors(listener: (error: unknown) => void): void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    previousHandler(error, isFatal);
  });
}
