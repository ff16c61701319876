/** A device's disk. It keeps JSON text, as MMKV does, so nothing survives a restart by reference. */
class MemoryStore {
  readonly texts = new Map<string, string>();

  read(key: string) {
    return this.texts.has(key) ? JSON.parse(this.texts.get(key)!) : undefined;
  }

  write(key: string, value: unknown) {
    this.texts.set(key, JSON.stringify(value));
  }

  remove(key: string) {
    this.texts.delete(key);
  }

  keys() {
    return [...this.texts.keys()];
  }
}

export const memoryStores = () => ({
  outbox: new MemoryStore(),
  history: new MemoryStore(),
  drafts: new MemoryStore(),
});
