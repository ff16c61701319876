import { z } from 'zod';
import { STATES, type State } from '../values/states';
import { choice, line, plainText } from '../values/text';

export const MAX_WANTED_AREAS = 5;

const NOT_A_POSTCODE = 'Enter a 4-digit postcode.';

/** Spreadsheets and JSON numbers drop the leading zero of the Northern Territory's postcodes. */
const postcodeSchema = z
  .union([z.string().meta({ pattern: '^\\d{4}$' }), z.number()], NOT_A_POSTCODE)
  .transform((postcode) => plainText(String(postcode)).replace(/\s/g, ''))
  .pipe(z.string().regex(/^0?[289]\d{2}$|^\d{4}$/, NOT_A_POSTCODE))
  .transform((postcode) => postcode.padStart(4, '0'));

/** What identifies a suburb. Coordinates are left out: the server looks up its centre. */
export const placeSchema = z.object(
  {
    suburb: line(80, 'Choose a suburb.'),
    state: choice(STATES, `Choose a state: ${STATES.join(', ')}.`),
    postcode: postcodeSchema,
  },
  'Give a suburb, state and postcode.',
);

export interface Place {
  suburb: string;
  state: State;
  postcode: string;
}

const NO_AREAS = 'Add at least one suburb.';

export const wantedAreasSchema = z
  .array(placeSchema, NO_AREAS)
  .min(1, NO_AREAS)
  .max(MAX_WANTED_AREAS, `Choose up to ${MAX_WANTED_AREAS} suburbs.`);

/** "Cottesloe WA 6011". It names one suburb, so it also serves as a key. */
export function placeLabel({ suburb, state, postcode }: Place): string {
  return `${suburb} ${state} ${postcode}`;
}
