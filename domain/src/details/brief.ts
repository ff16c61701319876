import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { homeFactsSchema } from '../profile/property';
import { contactSchema } from '../team/contacts';

const partySchema = z.object({
  person: personSchema,
  legalName: z.string().nullable(),
  phone: z.string().nullable(),
  agent: contactSchema.nullable(),
});

/** An active sale, with its current terms and whatever its two parties have shared with each other. */
const briefSaleSchema = z.object({
  saleId: z.string(),
  /** My part in it. */
  role: z.enum(['buyer', 'seller']),
  home: homeFactsSchema,
  address: z.string().nullable(),
  amountAud: z.number(),
  settlementDate: z.string(),
  conditions: z.string(),
  swapNote: z.string().nullable(),
  acceptedAt: instantSchema.nullable(),
  buyer: partySchema,
  seller: partySchema,
});
export type BriefSale = z.infer<typeof briefSaleSchema>;

const SHAREABLE_DETAILS = ['legalName', 'phone', 'address', 'agent'] as const;
export type ShareableDetail = (typeof SHAREABLE_DETAILS)[number];

/** Two sales are a swap, with my own home's first. */
export const briefSchema = z.object({
  sales: z.array(briefSaleSchema),
  /** What a contract needs that has not been shared. */
  missing: z.object({ mine: z.array(z.enum(SHAREABLE_DETAILS)), theirs: z.array(z.enum(SHAREABLE_DETAILS)) }),
});
export type Brief = z.infer<typeof briefSchema>;

/** Only a seller's address is needed: it names the property. */
export function missingFromBrief(sales: BriefSale[]): Brief['missing'] {
  const missingOf = (isMe: boolean): ShareableDetail[] =>
    SHAREABLE_DETAILS.filter((detail) =>
      sales.some((sale) => {
        const party = (sale.role === 'seller') === isMe ? 'seller' : 'buyer';
        return detail === 'address' ? party === 'seller' && !sale.address : !sale[party][detail];
      }),
    );
  return { mine: missingOf(true), theirs: missingOf(false) };
}
