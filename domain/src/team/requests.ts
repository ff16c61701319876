import { z } from 'zod';
import { instantSchema } from '../api/shapes';
import { blankable, choice, paragraph } from '../values/text';
import { AGENT_PURPOSES, assignedContactInputSchema, contactSchema, phoneSchema } from './contacts';

export const REQUEST_KINDS = ['broker', 'settlementFind', 'agentAssist'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const REQUEST_STATUSES = ['submitted', 'inProgress', 'contactAssigned', 'closed'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const ASSIST_TOPICS = [
  'inspections',
  'marketAdvice',
  'negotiation',
  'dueDiligence',
  'contracts',
  'buyingStrategy',
] as const;
export type AssistTopic = (typeof ASSIST_TOPICS)[number];

/** Why a request moved to a status. */
const STEP_CAUSES = [
  'requested',
  'staff',
  'someoneElse',
  'cancelled',
  'agentChosen',
  'ownAgent',
  'financeChanged',
  'newMove',
  'accountDeleted',
] as const;
export type StepCause = (typeof STEP_CAUSES)[number];

const MAX_REQUEST_NOTE_LENGTH = 1000;

const requestStepSchema = z.object({
  status: z.enum(REQUEST_STATUSES),
  cause: z.enum(STEP_CAUSES),
  at: instantSchema,
  /** The contact who was assigned, or whom the member passed over. */
  contact: contactSchema.pick({ name: true, firm: true }).optional(),
  /** The member's reason for wanting someone else. */
  reason: z.string().optional(),
});
export type RequestStep = z.infer<typeof requestStepSchema>;

export const teamRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(REQUEST_KINDS),
  /** Which of the member's agents a `settlementFind` is to find. */
  purpose: z.enum(AGENT_PURPOSES),
  topics: z.array(z.enum(ASSIST_TOPICS)),
  note: z.string().nullable(),
  /** Where the member would like to be rung. */
  phone: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  contactName: z.string().nullable(),
  contact: contactSchema.nullable(),
  /** Oldest first. */
  timeline: z.array(requestStepSchema),
  /** Goes up with every change. Send it back, so that nobody acts on a request they have not seen. */
  version: z.number(),
  createdAt: instantSchema,
});
export type TeamRequest = z.infer<typeof teamRequestSchema>;

const noteSchema = blankable(paragraph(MAX_REQUEST_NOTE_LENGTH));
const versionSchema = z.int('Send the version of the request that you last read.');

/** False asks the server to refuse a switch between one's own agent and a search, so that the app can ask first. */
export const switchConfirmedSchema = z.boolean('Use true or false.').default(true);

export const requestDetailsSchema = z.object({ note: noteSchema, phone: blankable(phoneSchema) });

const topicsSchema = z
  .array(choice(ASSIST_TOPICS), 'Send the topics as a list.')
  .max(50, 'Choose each topic once.')
  .nullish()
  .transform((chosen) => ASSIST_TOPICS.filter((topic) => chosen?.includes(topic)));

export const newRequestSchema = requestDetailsSchema
  .extend({
    kind: choice(REQUEST_KINDS),
    purpose: choice(AGENT_PURPOSES).default('main'),
    topics: topicsSchema,
    switchConfirmed: switchConfirmedSchema,
  })
  .refine(({ kind, topics }) => kind !== 'agentAssist' || topics.length > 0, {
    path: ['topics'],
    error: 'Choose at least one topic.',
  })
  .refine(({ kind, topics }) => kind === 'agentAssist' || topics.length === 0, {
    path: ['topics'],
    error: 'Topics are only for agent assistance.',
  })
  .refine(({ kind, purpose }) => kind === 'settlementFind' || purpose === 'main', {
    path: ['purpose'],
    error: 'A purpose is only for finding a settlement agent.',
  });
export type NewRequest = z.output<typeof newRequestSchema>;

export const seenVersionSchema = z.object({ version: versionSchema });
export const someoneElseSchema = seenVersionSchema.extend({ reason: noteSchema });

export const staffChangeSchema = seenVersionSchema
  .extend({ status: choice(REQUEST_STATUSES), contact: assignedContactInputSchema.nullish() })
  .refine(({ status, contact }) => !contact || status === 'contactAssigned', {
    path: ['status'],
    error: 'Choose Contact assigned to give the member this contact.',
  });
export type StaffChange = z.output<typeof staffChangeSchema>;

export function isOpenRequest(request: Pick<TeamRequest, 'status'>): boolean {
  return request.status !== 'closed';
}

/** Staff may close a request once they have made the introduction, so that does not take the contact away. */
export function offersContact(request: Pick<TeamRequest, 'status' | 'contact' | 'timeline'>): boolean {
  return request.contact !== null && (isOpenRequest(request) || request.timeline.at(-1)?.cause === 'staff');
}
