import {
  AGENT_PURPOSES,
  AGENT_SOURCES,
  ASSIST_TOPICS,
  REQUEST_KINDS,
  REQUEST_STATUSES,
  type Contact,
  type RequestStep,
} from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, primaryKey, text, unique, uniqueIndex } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';

/** A literal, not a parameter, so that the planner can match a query to the partial indexes. */
export const IS_OPEN = sql`status <> 'closed'`;

export const teamRequests = pgTable(
  'team_requests',
  {
    id: id(),
    userId: ownedBy(),
    kind: text({ enum: REQUEST_KINDS }).notNull(),
    /** Which of the member's agents a `settlementFind` is to find. */
    purpose: text({ enum: AGENT_PURPOSES }).notNull().default('main'),
    topics: text({ enum: ASSIST_TOPICS }).array().notNull(),
    note: text(),
    phone: text(),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    contact: jsonb().$type<Contact>(),
    timeline: jsonb().$type<RequestStep[]>().notNull(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('team_requests_one_open').on(table.userId, table.kind).where(IS_OPEN),
    check('team_requests_assigned_has_contact', sql`status <> 'contactAssigned' or contact is not null`),
    index().on(table.userId, table.createdAt, table.id),
    // One for each way that staff can filter the queue.
    index().on(table.createdAt, table.id).where(IS_OPEN),
    index().on(table.kind, table.createdAt, table.id).where(IS_OPEN),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.status, table.kind, table.createdAt, table.id),
  ],
);

export const settlementAgents = pgTable(
  'settlement_agents',
  {
    userId: ownedBy(),
    purpose: text({ enum: AGENT_PURPOSES }).notNull().default('main'),
    name: text().notNull(),
    firm: text().notNull(),
    licence: text().notNull(),
    phone: text(),
    email: text(),
    source: text({ enum: AGENT_SOURCES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

/** Contacts that staff have assigned, to suggest again. Nothing that a member typed is ever written here. */
export const teamContacts = pgTable(
  'team_contacts',
  {
    id: id(),
    kind: text({ enum: REQUEST_KINDS }).notNull(),
    key: text().notNull(),
    contact: jsonb().$type<Contact>().notNull(),
    lastAssignedAt: instant().notNull(),
  },
  (table) => [unique().on(table.kind, table.key), index().on(table.kind, table.lastAssignedAt)],
);
