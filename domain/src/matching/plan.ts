import type { FinanceMode, PropertyType } from '../profile/property';
import type { Point } from '../suburbs/distance';
import type { CalendarDate } from '../values/dates';

export interface HomeSize {
  type: PropertyType;
  beds: number;
}

export interface WantedSize {
  types: readonly PropertyType[];
  bedsMin: number;
  bedsMax: number;
}

export interface NamedPoint extends Point {
  suburb: string;
}

/** The part of a profile that matching reads. A whole profile is one. */
export interface MovePlan {
  ownedProperty: HomeSize & Point & { estValueAud: number };
  wantedHome: WantedSize & { priceMinAud: number; priceMaxAud: number };
  wantedAreas: readonly NamedPoint[];
  timeframe: { earliest: CalendarDate; latest: CalendarDate };
  finance: { mode: FinanceMode };
}
