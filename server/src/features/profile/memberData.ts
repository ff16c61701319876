import type { DataExport } from '@movematch/domain';
import type { AppContext } from '../../context';
import { mediaKey } from '../../media/store';
import type { MemberData } from '../../memberData';
import { destroyPhotos } from './photos';
import { readProfile } from './read';
import { profiles } from './tables';

async function* exportPhotos({ media }: AppContext, memberId: string): AsyncGenerator<DataExport['photos']> {
  const { objects } = await media.listAll(mediaKey('photos', memberId), { recursive: true });
  for (const file of objects)
    if (file.isFile) yield [{ name: file.name, jpegBase64: Buffer.from(await file.getBytes()).toString('base64') }];
}

export const memberData: MemberData = {
  textTables: [profiles],
  exportSections: { profile: readProfile, photos: exportPhotos },
  destroyFiles: destroyPhotos,
};
