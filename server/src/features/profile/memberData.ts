import type { DataExport } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { mediaKey } from '../../media/store';
import type { MemberData } from '../../memberData';
import { exportHeldFigures } from './figures';
import { retireHome } from './homeSummaries';
import { destroyPhotos } from './photos';
import { readProfile } from './read';
import { dropPhotosRemovedSince, listPhotoFiles } from './restoring';
import { homes, profiles } from './tables';

async function* exportPhotos({ media }: AppContext, memberId: string): AsyncGenerator<DataExport['photos']> {
  const { objects } = await media.listAll(mediaKey('photos', memberId), { recursive: true });
  for (const file of objects)
    if (file.isFile) yield [{ name: file.name, jpegBase64: Buffer.from(await file.getBytes()).toString('base64') }];
}

export const memberData: MemberData = {
  textTables: [homes, profiles],
  exportSections: {
    profile: readProfile,
    homes: ({ db }, id) => db.select().from(homes).where(eq(homes.ownerId, id)),
    heldFigures: exportHeldFigures,
    photos: exportPhotos,
  },
  onNewMove: retireHome,
  destroyFiles: destroyPhotos,
  // Left to the account's cascade, a row that refers to both a member and their home would be checked half-way.
  onPurge: ({ db }, memberId) => db.delete(homes).where(eq(homes.ownerId, memberId)),
  storedFiles: listPhotoFiles,
  carryOver: dropPhotosRemovedSince,
};
