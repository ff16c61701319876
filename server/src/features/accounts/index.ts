import type { Feature } from '../../feature';
import { dropLapsedLimits } from '../../security/limits';
import { memberData } from './memberData';
import { endpoints } from './routes';
import { dropExpiredCredentials } from './sessions';

export {
  lockMembers,
  requireAccess,
  requireCaller,
  transactAs,
  type Caller,
  type Member,
  type MemberWork,
} from './caller';
export { closeAccount, eraseAccount, requireAnotherAdmin } from './closing';
export { hashPassword } from './hashing';
export { sendNotice } from './notices';
export { findResettable, issueResetCode } from './passwords';
export { endSessions, startSession } from './sessions';
export { createAccount, createAdmin } from './signIn';
export { readUser } from './user';

export const accountsFeature: Feature = {
  endpoints,
  memberData,
  jobs: [
    { name: 'expired-credentials', schedule: '17 * * * *', run: dropExpiredCredentials },
    { name: 'lapsed-limits', schedule: '18 * * * *', run: dropLapsedLimits },
  ],
};
