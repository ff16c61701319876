import { createMMKV, type MMKV } from 'react-native-mmkv';
import { cacheFolder } from './cacheFolder';

/** The folder of the device's cache in which files wait for the share sheet. Sign-out empties it. */
export const SHARED_FILES_FOLDER = 'Shared';

let ownerId: string | null = null;

/** JSON kept for the signed-in member. With nobody signed in it reads nothing and drops writes, however late they land. */
class MemberStore {
  constructor(private readonly disk: MMKV) {}

  read<Value>(key: string): Value | undefined {
    const text = this.readText(key);
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  }

  write(key: string, value: unknown): void {
    this.writeText(key, JSON.stringify(value));
  }

  readText(key: string): string | undefined {
    return ownerId ? this.disk.getString(`${ownerId}/${key}`) : undefined;
  }

  writeText(key: string, text: string): void {
    if (ownerId) this.disk.set(`${ownerId}/${key}`, text);
  }

  remove(key: string): void {
    if (ownerId) this.disk.remove(`${ownerId}/${key}`);
  }

  keys(): string[] {
    const prefix = `${ownerId}/`;
    return this.disk.getAllKeys().flatMap((key) => (key.startsWith(prefix) ? [key.slice(prefix.length)] : []));
  }
}

const disks = {
  account: createMMKV({ id: 'account' }),
  cache: createMMKV({ id: 'cache', path: cacheFolder }),
  // These hold what exists nowhere else. A new format needs a new id and a migration from this one.
  outbox: createMMKV({ id: 'outbox.v1' }),
  drafts: createMMKV({ id: 'drafts.v1' }),
  photoQueue: createMMKV({ id: 'photoQueue.v1' }),
};

/** Who is signed in, so that a start with no network is still signed in. */
export const accountStore = disks.account;
/** Copies of what the server holds. */
export const cacheStore = new MemberStore(disks.cache);
/** Messages that the server has not yet acknowledged. */
export const outboxStore = new MemberStore(disks.outbox);
/** What has been typed and not yet sent. */
export const draftStore = new MemberStore(disks.drafts);
/** Additions and removals of photos that the server has not yet acknowledged. */
export const photoQueueStore = new MemberStore(disks.photoQueue);

export function openStoresFor(memberId: string): void {
  ownerId = memberId;
}

export function wipeStores(): void {
  ownerId = null;
  for (const disk of Object.values(disks)) disk.clearAll();
}
