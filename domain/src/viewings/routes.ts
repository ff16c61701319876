import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { idParams, idSchema, MAX_PAGE_SIZE } from '../api/shapes';
import { streetAddressSchema } from '../details/details';
import { calendarDateSchema } from '../values/dates';
import { blankable } from '../values/text';
import { timeOfDaySchema } from './times';
import { viewingSchema } from './viewing';

/** The owner gives it when agreeing to a time, unless they have already. The visitor sees it once both have agreed. */
const address = blankable(streetAddressSchema);
const version = z.int('Send the version of the viewing that you last read.');

/** By the clock at the home. */
const viewingTimeSchema = z.object(
  { date: calendarDateSchema, time: timeOfDaySchema, address },
  'Send a date and a time.',
);

const proposalSchema = viewingTimeSchema.extend({ homeId: idSchema });
export type ViewingProposal = z.output<typeof proposalSchema>;

const suggestionSchema = viewingTimeSchema.extend({ version });
export type ViewingSuggestion = z.output<typeof suggestionSchema>;

const acceptanceSchema = z.object({ version, address }, 'Send the version of the viewing that you last read.');
export type ViewingAcceptance = z.output<typeof acceptanceSchema>;

const actionRoute = { method: 'POST', access: 'verified', params: idParams, response: viewingSchema } as const;

export const viewingRoutes = defineRoutes('viewings', {
  upcoming: {
    method: 'GET',
    path: '/me/viewings',
    access: 'verified',
    summary: `My next ${MAX_PAGE_SIZE} proposed and confirmed viewings, soonest first`,
    response: z.object({ items: z.array(viewingSchema) }),
  },
  read: { ...actionRoute, method: 'GET', path: '/viewings/:id', summary: 'One viewing' },
  propose: {
    ...actionRoute,
    path: '/conversations/:id/viewings',
    summary: "Propose a time to view either member's home. Safe to repeat",
    body: proposalSchema,
  },
  accept: {
    ...actionRoute,
    path: '/viewings/:id/accept',
    summary: 'Confirm the time that the other member proposed, which shares the address. Safe to repeat',
    body: acceptanceSchema,
  },
  suggest: {
    ...actionRoute,
    path: '/viewings/:id/suggest',
    summary: 'Suggest another time, which the other member then has to confirm. Safe to repeat',
    body: suggestionSchema,
  },
  cancel: { ...actionRoute, path: '/viewings/:id/cancel', summary: 'Cancel a viewing. Safe to repeat' },
  calendar: {
    method: 'GET',
    path: '/viewings/:id/calendar',
    access: 'verified',
    summary: 'A confirmed viewing as the text of an iCalendar file, with its address',
    params: idParams,
    response: z.object({ fileName: z.string(), text: z.string() }),
  },
});
