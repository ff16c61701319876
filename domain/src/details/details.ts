import { z } from 'zod';
import type { HomeFacts } from '../profile/property';
import { contactSchema, phoneSchema } from '../team/contacts';
import { STATES } from '../values/states';
import { blankable, line } from '../values/text';

const NOT_AN_ADDRESS = 'Enter the number and street, like 12 Wattle Street.';

export const streetAddressSchema = line(200, NOT_AN_ADDRESS).regex(/\p{L}{2}/u, NOT_AN_ADDRESS);
export const contractNameSchema = line(200, 'Enter your full legal name.');

/** A field that is left out stays as it is. Null, blank or false takes it back. */
export const detailsChangeSchema = z.strictObject(
  {
    legalName: blankable(contractNameSchema).unwrap().optional(),
    phone: blankable(phoneSchema).unwrap().optional(),
    address: blankable(streetAddressSchema).unwrap().optional(),
    agent: z.boolean('Use true or false.').optional(),
  },
  'Send the details to share or take back.',
);
export type DetailsChange = z.output<typeof detailsChangeSchema>;

export const typedDetailsSchema = z.object({
  legalName: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});
export type TypedDetails = z.infer<typeof typedDetailsSchema>;

/** What one member has shared with the other. Null is not shared. */
export const sharedDetailsSchema = typedDetailsSchema.extend({
  /** Whoever would act for this member in a sale of their home, and in a purchase of the other's. */
  sellingAgent: contactSchema.nullable(),
  buyingAgent: contactSchema.nullable(),
});
export type SharedDetails = z.infer<typeof sharedDetailsSchema>;

export const conversationDetailsSchema = z.object({
  mine: sharedDetailsSchema.extend({
    sharesAgent: z.boolean(),
    /** An address that I gave with a proposed time. It is shared when the other member confirms. */
    heldAddress: z.string().nullable(),
  }),
  theirs: sharedDetailsSchema,
  /** To fill in my form: what I last gave anyone, and the name from my identity check. */
  remembered: typedDetailsSchema,
});
export type ConversationDetails = z.infer<typeof conversationDetailsSchema>;

const LAST_NUMBER = /\b([a-z]+)[ ,.]+(\d{4})[ ,.]*(?:australia\.?)?$/i;

/** Adds the home's suburb, state and postcode to a street address, as far as it does not end with them already. */
export function fullAddress(typed: string, home: Pick<HomeFacts, 'suburb' | 'state' | 'postcode'>): string {
  const [, word = '', digits] = LAST_NUMBER.exec(typed) ?? [];
  const hasPostcode = digits === home.postcode || STATES.some((state) => state === word.toUpperCase());
  if (hasPostcode) return typed;
  const without = (text: string, ending: string): string => {
    const trimmed = text.replace(/[\s,.]+$/, '');
    const start = trimmed.slice(0, -ending.length);
    return trimmed.toLowerCase().endsWith(ending.toLowerCase()) && /[ ,]$/.test(start) ? start : trimmed;
  };
  const street = ['Australia', home.state, home.suburb].reduce(without, typed).replace(/[\s,]+$/, '');
  // If only a number and one word are left, the ending was part of the street's own name.
  const kept = /\p{L}.*[ ,].*\p{L}/u.test(street) ? street : typed;
  return `${kept}, ${home.suburb} ${home.state} ${home.postcode}`;
}
