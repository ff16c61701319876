// Safari reads the address some time after the click.
const KEEP_ADDRESS_MS = 10_000;

export async function saveJsonFile(name: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
