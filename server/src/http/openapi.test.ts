import { ERROR_STATUS, PROPERTY_TYPES, type ErrorBody, type Role, type Route } from '@movematch/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import {
  DATABASE_KINDS,
  inventedHomeowners,
  plainJpeg,
  prepareCall,
  Scenes,
  SERVED_ROUTES,
  startTestServer,
  type ReadyCall,
  type TestServer,
} from '../testing';
import { allowedBy, malformedFor, placesWithin, type JsonSchema, type Known } from '../testing/schemaValues';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** In a round, each value of each request is changed twice: to one that is allowed and to one that is not. */
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 1);
const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const MULTIPART = 'multipart/form-data';

type Content = Record<string, { schema: JsonSchema }>;
interface Operation {
  method: string;
  path: string;
  operationId: string;
  security: unknown[];
  parameters?: { in: 'path' | 'query'; name: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content: Content }>;
}
type Request = Partial<Record<'path' | 'query' | 'body', unknown>>;

async function readOperations(url: string) {
  const { paths } = (await (await fetch(`${url}/api/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Operation>>;
  };
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
  );
  return new Map(operations.map((operation) => [operation.operationId, operation]));
}

/** Everything that an operation takes, as one schema. */
function requestSchema({ parameters = [], requestBody }: Operation): JsonSchema {
  const properties: Record<string, JsonSchema> = {};
  for (const { in: part, name, required, schema } of parameters) {
    const group = (properties[part] ??= { type: 'object', properties: {}, required: [] });
    group.properties![name] = schema;
    if (required) group.required!.push(name);
  }
  for (const { schema } of Object.values(requestBody?.content ?? {})) properties.body = schema;
  return { type: 'object', properties, required: Object.keys(properties) };
}

const asRequest = ({ params, query, body, files }: ReadyCall): Request => ({
  path: params,
  query,
  body: files ? { ...Object(body), ...files } : body,
});

/** Buffer mends half of a surrogate pair, which no address can hold. */
const asText = (value: unknown) =>
  Buffer.from(typeof value === 'string' ? value : `${JSON.stringify(value)}`).toString();
const fieldsOf = (value: unknown) =>
  Object.entries(Object(value) as object).flatMap(([name, given]) =>
    [given].flat().flatMap((one: unknown) => (one === undefined ? [] : [[name, one] as const])),
  );

/** Uses nothing but the description to put the request on the wire. */
function send({ baseUrl, token }: ReadyCall['client'], operation: Operation, { path, query, body }: Request) {
  const fill = (_: string, name: string) => encodeURIComponent(asText(Object(path)[name]));
  const url = new URL(baseUrl + operation.path.replace(/{(\w+)}/g, fill));
  for (const [name, value] of fieldsOf(query)) url.searchParams.append(name, asText(value));
  const { method, security, requestBody } = operation;
  const headers = new Headers(security.length > 0 ? { authorization: `Bearer ${token}` } : {});
  if (!requestBody?.content[MULTIPART]) {
    if (requestBody) headers.set('content-type', Object.keys(requestBody.content)[0]!);
    return fetch(url, { method, headers, body: JSON.stringify(body) });
  }
  const form = new FormData();
  for (const [name, value] of fieldsOf(body))
    form.append(name, value instanceof Uint8Array ? new Blob([Uint8Array.from(value)]) : asText(value));
  return fetch(url, { method, headers, body: form });
}

const checkers = new WeakMap<JsonSchema, z.ZodType>();
function checkerOf(schema: JsonSchema) {
  if (!checkers.has(schema)) checkers.set(schema, z.fromJSONSchema(schema as never));
  return checkers.get(schema)!;
}

describe.each(DATABASE_KINDS)('requests generated from the OpenAPI description (%s)', (database) => {
  let server: TestServer;
  let operations: Map<string, Operation>;
  let scenes: Record<Role, Scenes>;
  let known: Known;
  let draws = (SEED * DATABASE_KINDS.length + DATABASE_KINDS.indexOf(database)) * 1_000_000;
  const generated = { sent: 0, accepted: 0, refusedByRule: 0 };

  beforeAll(async () => {
    server = await startTestServer({ database });
    operations = await readOperations(server.url);
    const [staff, photo] = [await server.addAdmin(), await plainJpeg('grey', 300, 200)];
    const invent = await inventedHomeowners(server, SEED);
    const scenesFor = (role: Role) => new Scenes({ server, staff, photo, role, homeowner: () => invent({ role }) });
    scenes = { member: scenesFor('member'), admin: scenesFor('admin') };
    known = { ids: [staff.id], photo: Uint8Array.from(photo) };
  });
  afterAll(() => server.close());

  const draw = (values: fc.Arbitrary<unknown>) => fc.sample(values, { seed: draws++, numRuns: 1 })[0];
  const learnIds = (text: string) => (known.ids = [...new Set([...known.ids, ...(text.match(ID) ?? [])])].slice(-40));

  /** Whatever was sent, the answer is no 5xx and is as described. */
  async function exchange(client: ReadyCall['client'], operation: Operation, request: Request) {
    const response = await send(client, operation, request);
    const text = await response.text();
    const sent = JSON.stringify(request, (_, value) => (value instanceof Uint8Array ? `${value.length} bytes` : value));
    const story = `${sent} got ${response.status} ${text.slice(0, 300)}`;
    expect(response.status, story).toBeLessThan(500);

    const mediaType = response.headers.get('content-type')!.split(';')[0]!;
    const described = operation.responses[response.ok ? response.status : 'default']?.content[mediaType];
    expect(described, story).toBeDefined();
    if (mediaType !== 'application/json') return response.status;
    const body = JSON.parse(text) as ErrorBody;
    expect(checkerOf(described!.schema).safeParse(body).error, story).toBeUndefined();
    if (!response.ok) expect(ERROR_STATUS[body.code], story).toBe(response.status);
    learnIds(text);
    return response.status;
  }

  async function fuzz(route: Route, operation: Operation, role: Role) {
    const schema = requestSchema(operation);
    const changes: ((example: Request) => unknown)[] = placesWithin(schema).flatMap((place) => [
      (example) => place.put(example, draw(allowedBy(place.schema, known))),
      (example) => place.put(example, draw(malformedFor(place.schema, known, place.name))),
    ]);
    if (changes.length > 0) changes.push(() => draw(allowedBy(schema, known)));

    let call = await prepareCall(route, scenes[role]);
    for (const change of Array.from({ length: ROUNDS }, () => changes).flat()) {
      const status = await exchange(call.client, operation, change(asRequest(call)) as Request);
      generated.sent++;
      if (status === 200) generated.accepted++;
      else if (status !== 400) generated.refusedByRule++;
      if (status === 200 && route.method !== 'GET') call = await prepareCall(route, scenes[role]);
    }
    // The example that was changed is itself good, so a change is all that kept any request from its handler.
    expect(await exchange(call.client, operation, asRequest(call))).toBe(200);
  }

  test('it describes every route and no other', () => {
    expect([...operations.keys()].sort()).toEqual(SERVED_ROUTES.map(({ topic, name }) => `${topic}.${name}`).sort());
  });

  test('it names choices, files and boxes that must be ticked', () => {
    const partsOf = (id: string) => requestSchema(operations.get(id)!).properties!;
    const { type, sort } = partsOf('matches.list').query!.properties!;
    expect(sort!.enum).toEqual(['twoWay', 'score', 'swaps']);
    expect(type!.anyOf![0]!.enum).toEqual(PROPERTY_TYPES);
    expect(partsOf('verification.submit').body).toMatchObject({
      properties: { idImage: { format: 'binary' }, selfie: { format: 'binary' } },
      required: ['legalName', 'dob', 'idImage', 'selfie'],
    });
    expect(partsOf('account.signUp').body!.properties!.acceptedTerms!.enum).toEqual([true]);
    expect(partsOf('offers.make').body!.properties!.acknowledgedNonBinding!.enum).toEqual([true]);
  });

  test.each(SERVED_ROUTES)('$method $path', { timeout: 300_000 * ROUNDS }, async (route) => {
    const operation = operations.get(`${route.topic}.${route.name}`)!;
    if (route.access === 'admin') {
      const request = draw(allowedBy(requestSchema(operation), known)) as Request;
      expect(await exchange(await scenes.member.stage.homeowner(), operation, request)).toBe(403);
    }
    await fuzz(route, operation, 'member');
    if (route.access !== 'admin' && route.access !== 'public') await fuzz(route, operation, 'admin');
  });

  test('a good share of them reached a handler', () => {
    console.info(JSON.stringify({ database, seed: SEED, ...generated }));
    expect(generated.accepted / generated.sent).toBeGreaterThan(0.2);
    expect(generated.refusedByRule / generated.sent).toBeGreaterThan(0.05);
  });
});
