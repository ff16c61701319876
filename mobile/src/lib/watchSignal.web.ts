const EVENTS = ['online', 'offline'];

/** NetInfo ignores these events wherever `navigator.connection` exists, and that can miss a change. */
export function watchSignal(report: (isOnline: boolean) => void): () => void {
  const check = (): void => report(navigator.onLine);
  check();
  for (const event of EVENTS) addEventListener(event, check);
  return () => EVENTS.forEach((event) => removeEventListener(event, check));
}
