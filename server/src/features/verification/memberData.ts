import type { MemberData } from '../../memberData';
import { readVerifications } from './records';
import { dropUnreadableChecks, listIdentityImages } from './restoring';
import { destroyIdentityImages } from './status';
import { verifications } from './tables';

export const memberData: MemberData = {
  textTables: [verifications],
  exportSections: { verifications: readVerifications },
  destroyFiles: destroyIdentityImages,
  storedFiles: listIdentityImages,
  onKeyLost: dropUnreadableChecks,
};
