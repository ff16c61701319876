import { dirname, join } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Config } from '../config';
import { flushFile, flushFolder } from '../flush';
import { bucketDriver } from './bucket';

/** Every file of a member's lives under `<area>/<member id>/`, so that deletion can find it without the database. */
export const MEDIA_AREAS = ['photos', 'identity'] as const;
type MediaArea = (typeof MEDIA_AREAS)[number];

export function mediaKey(area: MediaArea, memberId: string, name = ''): string {
  return `${area}/${memberId}/${name}`;
}

export type MediaStore = Pick<Disk, 'put' | 'getBytes' | 'exists' | 'delete' | 'deleteAll' | 'listAll'>;

/** An acknowledged upload must survive a power cut, like the row that points to it. */
class FlushingFolder extends FSDriver {
  override async put(key: string, contents: string | Uint8Array): Promise<void> {
    await super.put(key, contents);
    const root = String(this.options.location);
    await flushFile(join(root, key));
    // Any of the folders above it may be new too.
    for (let path = key; path !== '.'; path = dirname(path)) await flushFolder(join(root, dirname(path)));
  }
}

export async function openMediaStore(config: Config): Promise<MediaStore> {
  if (!config.S3_URL) return new Disk(new FlushingFolder({ location: config.MEDIA_DIR, visibility: 'private' }));
  return new Disk(await bucketDriver(new URL(config.S3_URL), config.S3_REGION));
}
