/** A browser forgets picked photos with the page. */
export function sweepPickedPhotos(): void {}

/** A download belongs to the member, and a page cannot reach it. */
export function removeCalendarFiles(): void {}

/** A page cannot empty the browser's cache, so the server is asked to send the header that does. */
export async function clearImageCache(): Promise<void> {
  await fetch('/clear-cache', { method: 'POST' }).catch(() => undefined);
}

export const wipePictures = clearImageCache;
