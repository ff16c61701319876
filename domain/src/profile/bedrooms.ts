import { onceValid } from './crossChecks';
import { ownedPropertySchema, wantedHomeSchema } from './homes';
import type { Profile } from './profile';
import type { PropertyType } from './property';

/** A unit or apartment with none is a studio. */
const alwaysHasBedrooms = (type: PropertyType): boolean => type === 'house' || type === 'townhouse' || type === 'villa';

const wantsNoBedrooms = ({ types, bedsMax }: Pick<Profile['wantedHome'], 'types' | 'bedsMax'>): boolean =>
  bedsMax === 0 && types.every(alwaysHasBedrooms);

const NEEDS_A_BEDROOM = 'A house, townhouse or villa has at least 1 bedroom.';

interface HomeSchemas {
  ownedProperty: typeof ownedPropertySchema;
  wantedHome: typeof wantedHomeSchema;
}

/** Refuses a house with no bedrooms only when it is newly entered, so that a saved one never blocks another edit. */
export function homeSchemasAfter(saved?: Pick<Profile, keyof HomeSchemas>): HomeSchemas {
  return {
    ownedProperty: ownedPropertySchema.refine(
      ({ type, beds }) =>
        beds > 0 || !alwaysHasBedrooms(type) || (saved?.ownedProperty.type === type && saved.ownedProperty.beds === 0),
      { path: ['beds'], error: NEEDS_A_BEDROOM, when: onceValid('type', 'beds') },
    ),
    wantedHome: wantedHomeSchema.refine(
      (wanted) => !wantsNoBedrooms(wanted) || (saved !== undefined && wantsNoBedrooms(saved.wantedHome)),
      { path: ['bedsMax'], error: NEEDS_A_BEDROOM, when: onceValid('types', 'bedsMax') },
    ),
  };
}
