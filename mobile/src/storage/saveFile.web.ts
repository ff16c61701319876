import { FILE_KINDS, type FileKind } from './fileKinds';

// Safari reads the address some time after the click.
const KEEP_ADDRESS_MS = 10_000;

export async function saveFile(name: string, text: string, kind: FileKind): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: FILE_KINDS[kind].mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
