import { z } from 'zod';
import { NOTICE_SWITCHES } from '../accounts/user';
import { defineRoutes } from '../api/route';
import { doneSchema, idSchema, instantSchema, MAX_PAGE_SIZE, pageQueryFields, pageSchema } from '../api/shapes';
import { NOTICE_KINDS } from './kinds';
import { waitingSchema } from './waiting';

const updateSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  headline: z.string(),
  screen: z.string(),
  createdAt: instantSchema,
  isSeen: z.boolean(),
});
export type Update = z.infer<typeof updateSchema>;

export const noticeRecordSchema = z.object({
  kind: z.enum(NOTICE_KINDS),
  otherId: z.string().nullable(),
  formerEmail: z.string().nullable(),
  createdAt: instantSchema,
  seenAt: instantSchema.nullable(),
  mailedAt: instantSchema.nullable(),
});

export const noticeRoutes = defineRoutes('notices', {
  waiting: {
    method: 'GET',
    path: '/me/waiting',
    access: 'member',
    summary: "What needs the member's answer, worked out from present facts",
    response: waitingSchema,
  },
  updates: {
    method: 'GET',
    path: '/me/updates',
    access: 'member',
    summary: 'What has happened, newest first',
    query: z.object(pageQueryFields),
    response: pageSchema(updateSchema),
  },
  markSeen: {
    method: 'POST',
    path: '/me/updates/seen',
    access: 'member',
    summary: 'Say that these have been seen, so that they are not mailed. Safe to repeat',
    body: z.object({
      ids: z.array(idSchema, 'Give a list of ids.').max(MAX_PAGE_SIZE, `Give up to ${MAX_PAGE_SIZE} ids.`),
    }),
    response: doneSchema,
  },
});

/** `off`: this server sends no mail. `refused`: the member's own mail server has turned us away for good. */
export const MAIL_STATUSES = ['on', 'off', 'unconfirmed', 'refused'] as const;
export type MailStatus = (typeof MAIL_STATUSES)[number];
const mailStatusSchema = z.object({ status: z.enum(MAIL_STATUSES) });

export const UNSUBSCRIBE_PATH = '/unsubscribe/:id/:switches/:signature';

export const mailRoutes = defineRoutes('account', {
  mailStatus: {
    method: 'GET',
    path: '/me/mail',
    access: 'member',
    summary: 'Whether mail reaches the member',
    response: mailStatusSchema,
  },
  resumeMail: {
    method: 'POST',
    path: '/me/mail/resume',
    access: 'member',
    summary: 'Try an address again after it refused our mail',
    response: mailStatusSchema,
  },
  unsubscribe: {
    method: 'POST',
    path: UNSUBSCRIBE_PATH,
    access: 'public',
    summary:
      "Switch off the kinds of notice in one mail (RFC 8058). The address in the mail's header is the permission",
    params: z.object({ id: idSchema, switches: z.string(), signature: z.string() }),
    response: z.object({ switchedOff: z.array(z.enum(NOTICE_SWITCHES)) }),
  },
});
