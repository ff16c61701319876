import {
  accountRoutes,
  routeUrl,
  type FileField,
  type Route,
  type RouteInput,
  type RouteOutput,
  type Topic,
} from '@movematch/domain';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { config } from '@/config';
import { observable } from '@/lib';
import { localProblem, sessionEnded, toProblem } from './problem';
import { noteServerTime } from './serverClock';
import { uploadPart } from './uploadPart';

const TIMEOUT_MS = 15_000;
// A photo on a weak signal can take longer than any other call should.
const UPLOAD_TIMEOUT_MS = 120_000;

/** `files` holds the local address of each picked photo. */
export type RequestInput<R extends Route> = RouteInput<R> &
  (R extends { files: readonly string[] } ? { files: Record<FileField<R>, string> } : unknown);
export type RequestArguments<R extends Route, Options = never> =
  object extends RequestInput<R>
    ? [input?: RequestInput<R>, options?: Options]
    : [input: RequestInput<R>, options?: Options];

interface AnyInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  files?: Record<string, string>;
}

/** Gives a token believed to be valid, renewed first if it is missing, expired or the one just `refused`. */
type TokenSource = (refused?: string) => Promise<string>;

declare module 'axios' {
  interface AxiosRequestConfig {
    tokens?: TokenSource;
    refusedToken?: string;
    timesOutAt?: number;
  }
}

// XHR, because Expo's fetch rejects React Native's file parts. No Content-Type, so that uploads get their boundary.
const http = create({
  baseURL: config.serverUrl,
  timeout: TIMEOUT_MS,
  adapter: 'xhr',
  transitional: { clarifyTimeoutError: true },
});

let tokenSource: TokenSource | undefined;

/** What one member began is neither sent as the next member nor shown to them. */
function refuseIfOutlived(tokens: TokenSource | undefined): void {
  if (tokens && tokens !== tokenSource) throw sessionEnded();
}

http.interceptors.request.use(async (outgoing) => {
  refuseIfOutlived(outgoing.tokens);
  if (outgoing.tokens) outgoing.headers.Authorization = `Bearer ${await outgoing.tokens(outgoing.refusedToken)}`;
  outgoing.timesOutAt = Date.now() + (outgoing.timeout ?? TIMEOUT_MS);
  return outgoing;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  const sent = isAxiosError(error) && error.status === 401 ? error.config : undefined;
  if (!sent?.tokens || sent.refusedToken) throw error;
  return http.request({ ...sent, refusedToken: String(sent.headers.Authorization).replace('Bearer ', '') });
});

/** Each session brings a source of its own, which is how a request knows that it has outlived its member. */
export function signRequestsWith(source: TokenSource): void {
  tokenSource = source;
}

async function multipart({ body, files }: AnyInput): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, String(value));
  for (const [name, uri] of Object.entries(files ?? {})) form.append(name, await uploadPart(uri));
  return form;
}

/** Asked whatever the device believes about its connection. Even an error shows that there is one. */
export function isServerReachable(): Promise<boolean> {
  return http.get(routeUrl(accountRoutes.health), { validateStatus: null }).then(
    () => true,
    () => false,
  );
}

const lastChange = observable<Topic | undefined>(undefined);

/** Runs once a change of the member's under one of these topics has been answered, or has failed. */
export function onOwnChange(topics: Topic[], listener: () => void): () => void {
  return lastChange.subscribe(() => topics.some((topic) => topic === lastChange.get()) && listener());
}

/** Calls a route of the shared contract. It never queues, and fails only with a `Problem`. */
export async function request<R extends Route>(
  route: R,
  ...[given, options]: RequestArguments<
    R,
    Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress' | 'headers'>
  >
): Promise<RouteOutput<R>> {
  if (!onlineManager.isOnline()) throw localProblem('offline');
  const input: AnyInput = given ?? {};
  const tokens = route.access === 'public' ? undefined : tokenSource;
  try {
    const sending = http.request<RouteOutput<R>>({
      ...options,
      method: route.method,
      url: routeUrl(route, input.params),
      params: input.query,
      responseType: route.response === 'image' ? 'arraybuffer' : undefined,
      tokens,
      ...(route.files ? { data: await multipart(input), timeout: UPLOAD_TIMEOUT_MS } : { data: input.body }),
    });
    const response = await sending.finally(() => refuseIfOutlived(tokens));
    noteServerTime(response.headers.date);
    return route.response === 'image' ? (new Uint8Array(response.data as Uint8Array) as RouteOutput<R>) : response.data;
  } catch (error) {
    throw toProblem(error);
  } finally {
    if (route.method !== 'GET') lastChange.set(route.topic);
  }
}
