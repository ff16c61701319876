import { z } from 'zod';
import { blankable, emailSchema, line, plainText } from '../values/text';

/** The number as a dialler wants it. The "(0)" in "+61 (0)8 ..." is written but never dialled. */
export function dialNumber(phone: string): string {
  return phone.replace(/(\d)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}

const NOT_A_PHONE = 'Enter a phone number like 0412 345 678 or (08) 9123 4567.';
const PHONE_CHARACTERS = /^[\d ()+.-]+$/;
const DIALLABLE = /^(13\d{4}|\+?\d{8,15})$/;

/** Kept as typed, because people recognise a number by its spacing. */
export const phoneSchema = line(30, NOT_A_PHONE)
  .overwrite(plainText)
  .refine((text) => PHONE_CHARACTERS.test(text) && DIALLABLE.test(dialNumber(text)), NOT_A_PHONE);

/** Every state has its own style of licence number, so any line of text is accepted. */
export const contactInputSchema = z.object(
  {
    name: line(100, 'Enter their name.'),
    firm: line(120, 'Enter the name of their firm.'),
    licence: z.preprocess(
      (licence: string | number) => (Number.isSafeInteger(licence) ? String(licence) : licence),
      line(60, 'Enter their licence number.'),
    ),
    phone: blankable(phoneSchema),
    email: blankable(emailSchema),
  },
  'Send a name, firm and licence number.',
);

/** A contact that staff assign is a stranger to the member, so there must be a way to reach them. */
export const assignedContactInputSchema = contactInputSchema.refine((contact) => contact.phone ?? contact.email, {
  path: ['phone'],
  error: 'Enter a phone number or an email address.',
});

/** A professional on a member's move team. */
export const contactSchema = z.object({
  name: z.string(),
  firm: z.string(),
  licence: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

/** `own` was entered by the member; `found` was assigned by staff and then chosen. */
export const AGENT_SOURCES = ['own', 'found'] as const;

/** The main agent handles the whole move, unless there is also one for buying in another state. */
export const AGENT_PURPOSES = ['main', 'buying'] as const;
export type AgentPurpose = (typeof AGENT_PURPOSES)[number];

export const settlementAgentSchema = contactSchema.extend({ userId: z.string(), source: z.enum(AGENT_SOURCES) });
export type SettlementAgent = z.infer<typeof settlementAgentSchema>;

/** Whether two records name one person, whatever the letter case. */
export function contactKey(contact: Pick<Contact, 'name' | 'firm'>): string {
  return `${contact.name}\n${contact.firm}`.toLowerCase();
}
