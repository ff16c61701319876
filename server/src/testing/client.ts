import {
  routeUrl,
  type ErrorBody,
  type FileField,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@movematch/domain';

type CallInput<R extends Route> = RouteInput<R> & { files?: Partial<Record<FileField<R>, Uint8Array>> };
type CallArguments<R extends Route> = object extends CallInput<R> ? [input?: CallInput<R>] : [input: CallInput<R>];

export interface LooseInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
  files?: Record<string, Uint8Array | undefined>;
}

/** Calls the real server over HTTP, as one member or as nobody. */
export class ApiClient {
  constructor(
    public baseUrl: string,
    public token?: string,
  ) {}

  /** The response as it is, for tests of headers and bad input. */
  send(route: Route, { params, query, body, files, headers: given }: LooseInput = {}): Promise<Response> {
    const url = new URL(routeUrl(route, params), this.baseUrl);
    for (const [name, value] of Object.entries(query ?? {}))
      if (value !== undefined) url.searchParams.set(name, String(value));

    const headers = new Headers({ ...given, ...(this.token && { authorization: `Bearer ${this.token}` }) });
    if (route.files) return fetch(url, { method: route.method, headers, body: multipart(body, files) });
    if (body !== undefined) headers.set('content-type', 'application/json');
    return fetch(url, { method: route.method, headers, body: JSON.stringify(body) });
  }

  /** The result of a call that must succeed. */
  async call<R extends Route>(route: R, ...[input]: CallArguments<R>): Promise<RouteOutput<R>> {
    const response = await this.send(route, input as LooseInput);
    if (!response.ok) throw new Error(`${route.method} ${route.path}: ${response.status} ${await response.text()}`);
    return (
      route.response === 'image' ? new Uint8Array(await response.arrayBuffer()) : await response.json()
    ) as RouteOutput<R>;
  }

  /** The error of a call that must fail. */
  async refusal(route: Route, input?: LooseInput): Promise<ErrorBody & { status: number }> {
    const response = await this.send(route, input);
    if (response.ok) throw new Error(`${route.method} ${route.path} was not refused`);
    return { ...((await response.json()) as ErrorBody), status: response.status };
  }
}

function multipart(fields: unknown, files: LooseInput['files']): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, String(value));
  for (const [name, bytes] of Object.entries(files ?? {}))
    if (bytes) form.append(name, new Blob([Uint8Array.from(bytes)]), `${name}.jpg`);
  return form;
}
