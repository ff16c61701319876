import type { PickedPhoto } from './pick';

/** Most browsers cannot decode HEIC, so the file goes as it is and the server converts it. */
export async function copyForUpload({ uri }: PickedPhoto): Promise<string> {
  return URL.createObjectURL(await (await fetch(uri)).blob());
}

export function discardPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
