import type { Feature } from '../feature';
import { accountsFeature } from './accounts';
import { auditFeature } from './audit';
import { chatFeature } from './chat';
import { circlesFeature } from './circles';
import { detailsFeature } from './details';
import { mailingFeature } from './mailing';
import { marketFeature } from './market';
import { matchingFeature } from './matching';
import { moderationFeature } from './moderation';
import { noticesFeature } from './notices';
import { offersFeature } from './offers';
import { privacyFeature } from './privacy';
import { profileFeature } from './profile';
import { salesFeature } from './sales';
import { savedHomesFeature } from './savedHomes';
import { followProfileFinance, teamFeature } from './team';
import { readBirthDates, verificationFeature } from './verification';
import { viewingsFeature } from './viewings';
import { waitingFeature } from './waiting';
import { worksheetFeature } from './worksheet';

export const FEATURES: Feature[] = [
  noticesFeature,
  accountsFeature(readBirthDates),
  profileFeature(followProfileFinance),
  verificationFeature,
  marketFeature,
  matchingFeature,
  chatFeature,
  offersFeature,
  salesFeature,
  teamFeature,
  detailsFeature,
  viewingsFeature,
  worksheetFeature,
  savedHomesFeature,
  circlesFeature,
  moderationFeature,
  waitingFeature,
  mailingFeature,
  privacyFeature,
  auditFeature,
];
