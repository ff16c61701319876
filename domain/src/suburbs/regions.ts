import type { State } from '../values/states';

interface Region {
  name: string;
  state: State;
  firstPostcode: string;
  lastPostcode: string;
}

const region = (name: string, state: State, firstPostcode: string, lastPostcode: string): Region => ({
  name,
  state,
  firstPostcode,
  lastPostcode,
});

/** Places that people name but that are not suburbs. Searching for one lists its largest suburbs. */
export const REGIONS: readonly Region[] = [
  region('gold coast', 'QLD', '4208', '4228'),
  region('sunshine coast', 'QLD', '4550', '4575'),
  region('whitsundays', 'QLD', '4800', '4803'),
  region('canberra', 'ACT', '2600', '2914'),
  region('central coast', 'NSW', '2250', '2263'),
  region('northern beaches', 'NSW', '2092', '2108'),
  region('sutherland shire', 'NSW', '2224', '2234'),
  region('blue mountains', 'NSW', '2773', '2786'),
  region('southern highlands', 'NSW', '2575', '2579'),
  region('hunter valley', 'NSW', '2320', '2337'),
  region('lake macquarie', 'NSW', '2278', '2286'),
  region('port stephens', 'NSW', '2315', '2319'),
  region('mornington peninsula', 'VIC', '3926', '3944'),
  region('bellarine peninsula', 'VIC', '3222', '3227'),
  region('phillip island', 'VIC', '3922', '3925'),
  region('yarra valley', 'VIC', '3770', '3777'),
  region('adelaide hills', 'SA', '5151', '5156'),
  region('barossa valley', 'SA', '5351', '5355'),
];
