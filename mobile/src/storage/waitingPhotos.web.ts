import { clear, del, get, set } from 'idb-keyval';

const addresses = new Map<string, string>();

function forget(id: string): void {
  URL.revokeObjectURL(addresses.get(id) ?? '');
  addresses.delete(id);
}

export const waitingPhotos = {
  async keep(id: string, pickedUri: string): Promise<void> {
    await set(id, await (await fetch(pickedUri)).blob());
    addresses.set(id, pickedUri);
  },
  async uriOf(id: string): Promise<string> {
    const uri = addresses.get(id) ?? URL.createObjectURL((await get<Blob>(id)) as Blob);
    addresses.set(id, uri);
    return uri;
  },
  drop(id: string): Promise<void> {
    forget(id);
    return del(id);
  },
  clear(): Promise<void> {
    for (const id of addresses.keys()) forget(id);
    return clear();
  },
};
