import type { z } from 'zod';

/**
 * Who may call a route.
 * - `account`: anyone signed in, even while suspended.
 * - `member`: signed in and not suspended.
 * - `verified`: a member whose identity staff have approved.
 */
export type Access = 'public' | 'account' | 'member' | 'verified' | 'admin';

/** Routes are grouped by the data they read, so one change notice can refresh all of it in the app. */
export type Topic =
  | 'account'
  | 'profile'
  | 'matches'
  | 'conversations'
  | 'offers'
  | 'sales'
  | 'team'
  | 'viewings'
  | 'details'
  | 'worksheet'
  | 'verification'
  | 'safety'
  | 'notices'
  | 'privacy'
  | 'admin';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON, or the text parts of a multipart request when `files` is set. */
  body?: z.ZodType;
  /** The names of the file parts of a multipart request. */
  files?: readonly string[];
  /** Also a filter: the server sends no field that is missing here. It must hold no transforms. */
  response: z.ZodType | 'image';
}

export type Route<Spec extends RouteSpec = RouteSpec> = Spec & { topic: Topic; name: string };

export function defineRoutes<const Specs extends Record<string, RouteSpec>>(
  topic: Topic,
  specs: Specs,
): { [Name in keyof Specs]: Route<Specs[Name]> } {
  const entries = Object.entries(specs).map(([name, spec]) => [name, { ...spec, topic, name }]);
  return Object.fromEntries(entries) as { [Name in keyof Specs]: Route<Specs[Name]> };
}

type Part = 'params' | 'query' | 'body';

/** A body with no required field may be left out. */
type OptionalPart<R extends RouteSpec> = 'query' | (object extends z.input<R['body']> ? 'body' : never);

/** What a client sends. */
export type RouteInput<R extends RouteSpec> = {
  [P in Exclude<Part, OptionalPart<R>> & keyof R]: z.input<R[P]>;
} & { [P in OptionalPart<R> & keyof R]?: z.input<R[P]> };

/** What a handler receives, once validated and tidied. */
export type ParsedInput<R extends RouteSpec> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteOutput<R extends RouteSpec> = R['response'] extends z.ZodType ? z.output<R['response']> : Uint8Array;

export type FileField<R extends RouteSpec> = R extends { files: readonly (infer Name extends string)[] } ? Name : never;

export const API_PREFIX = '/api';

/** Marks a read of what the client already shows. An overloaded server turns these away first. */
export const BACKGROUND_HEADER = 'x-background';

export function routeUrl(route: RouteSpec, params: unknown = {}): string {
  const values = params as Record<string, string>;
  const fill = (_: string, name: string): string => encodeURIComponent(String(values[name]));
  return API_PREFIX + route.path.replace(/:(\w+)/g, fill);
}
