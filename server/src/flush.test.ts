import fs from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from './config';
import { flushDescriptor, flushTree } from './flush';
import { openMediaStore } from './media/store';
import { scratchFolder } from './testing';

/** Stands in for FlushFileBuffers, which needs a handle that can write. Returns the flushes that succeeded. */
async function flushLikeWindows() {
  const flushed: number[] = [];
  const flush = (descriptor: number) => {
    fs.writeSync(descriptor, Buffer.alloc(0));
    flushed.push(descriptor);
  };
  const handle = await open(import.meta.filename);
  await handle.close();
  const stubs = [
    vi.spyOn(process, 'platform', 'get').mockReturnValue('win32'),
    vi.spyOn(fs, 'fsyncSync').mockImplementation(flush),
    vi.spyOn(Object.getPrototypeOf(handle), 'sync').mockImplementation(async function (this: unknown) {
      flush((this as typeof handle).fd);
    }),
  ];
  onTestFinished(() => stubs.forEach((stub) => stub.mockRestore()));
  return flushed;
}

test('where only a writable file can be flushed, uploads and the database still are', async () => {
  const MEDIA_DIR = scratchFolder();
  onTestFinished(() => fs.rmSync(MEDIA_DIR, { recursive: true }));
  const store = await openMediaStore(readConfig({ MEDIA_DIR }));
  const flushed = await flushLikeWindows();

  await store.put('photos/member/one.jpg', 'bytes');
  await flushTree(MEDIA_DIR);
  for (const descriptor of [fs.openSync(MEDIA_DIR, 'r'), fs.openSync(join(MEDIA_DIR, 'log'), 'w')]) {
    flushDescriptor(descriptor);
    fs.closeSync(descriptor);
  }
  expect(flushed).toHaveLength(3);
});
