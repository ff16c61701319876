import type { Feature } from '../../feature';
import { dropLapsedLimits } from '../../security/limits';
import { memberData } from './memberData';
import type { BirthDateReader } from './passwords';
import { endpointsWith } from './routes';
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
export { confirmationCode } from './email';
export { hasName, setName } from './names';
export { findResettable, issueResetCode } from './resetCodes';
export { startSession } from './sessions';
export { createAccount, createAdmin } from './signIn';
export { clearSuspension, markJoinsCircles, markPaused, markSuspended, markVerification } from './standing';
export { readUser, setNotifications } from './user';

/** Verification builds on accounts, so its part in a reset is handed in. */
export const accountsFeature = (readBirthDates: BirthDateReader): Feature => ({
  endpoints: endpointsWith(readBirthDates),
  memberData,
  jobs: [
    { name: 'expired-credentials', schedule: '17 * * * *', run: dropExpiredCredentials },
    { name: 'lapsed-limits', schedule: '18 * * * *', run: dropLapsedLimits },
  ],
});
