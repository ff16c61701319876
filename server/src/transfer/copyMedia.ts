import pLimit from 'p-limit';
import { MEDIA_AREAS, type MediaStore } from '../media/store';
import { counter, type Progress } from './progress';

const AT_ONCE = 8;

/** Copies every file from a folder, which is listed in one page, to any store. */
export async function copyMedia(folder: MediaStore, target: MediaStore, progress: Progress): Promise<void> {
  const count = counter(progress, (total) => `Copied ${total} photos`);
  for (const area of MEDIA_AREAS) {
    const { objects } = await folder.listAll(area, { recursive: true });
    await pLimit(AT_ONCE).map(objects, async (file) => {
      if (file.isFile) await target.put(file.key, await file.getBytes());
      count();
    });
  }
}
