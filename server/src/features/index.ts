import type { Feature } from '../feature';
import { accountsFeature } from './accounts';
import { auditFeature } from './audit';
import { chatFeature } from './chat';
import { detailsFeature } from './details';
import { marketFeature } from './market';
import { matchingFeature } from './matching';
import { moderationFeature } from './moderation';
import { offersFeature } from './offers';
import { privacyFeature } from './privacy';
import { profileFeature } from './profile';
import { salesFeature } from './sales';
import { followProfileFinance, teamFeature } from './team';
import { readBirthDates, verificationFeature } from './verification';
import { viewingsFeature } from './viewings';
import { worksheetFeature } from './worksheet';

export const FEATURES: Feature[] = [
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
  moderationFeature,
  privacyFeature,
  auditFeature,
];
