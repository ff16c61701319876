import type { HomeFacts } from '../profile/property';
import { STATE_TIME_ZONES } from '../values/states';

const ZONES_BY_POSTCODE: Partial<Record<string, string>> = {
  2880: 'Australia/Broken_Hill',
  2898: 'Australia/Lord_Howe',
  2899: 'Pacific/Norfolk',
  6798: 'Indian/Christmas',
  6799: 'Indian/Cocos',
};

/** Two outback postcodes span two zones. In 2880, only the County of Yancowinna keeps Broken Hill's time. */
const EXCEPTIONS = [
  {
    postcode: '2880',
    suburbs: [
      'Broughams Gate',
      'Cameron Corner',
      'Fowlers Gap',
      'Little Topar',
      'Milparinka',
      'Mutawintji',
      'Packsaddle',
      'Tibooburra',
    ],
    zone: 'Australia/Sydney',
  },
  { postcode: '6443', suburbs: ['Cocklebiddy', 'Eucla', 'Madura', 'Mundrabilla'], zone: 'Australia/Eucla' },
];

/** The IANA time zone that a home's clocks follow. */
export function timeZoneOf({ suburb, state, postcode }: Pick<HomeFacts, 'suburb' | 'state' | 'postcode'>): string {
  const exception = EXCEPTIONS.find((each) => each.postcode === postcode && each.suburbs.includes(suburb));
  return exception?.zone ?? ZONES_BY_POSTCODE[postcode] ?? STATE_TIME_ZONES[state];
}

const ISLAND_ZONES = /Lord_Howe|Norfolk|Christmas|Cocos/;

/** "Perth time" or "Lord Howe Island time", which more people can place than AWST or LHDT. */
export function zoneLabel(zone: string): string {
  const place = zone.slice(zone.indexOf('/') + 1).replace('_', ' ');
  return `${place}${ISLAND_ZONES.test(zone) ? ' Island' : ''} time`;
}
