import { DAY_MS } from '@movematch/domain';
import fc from 'fast-check';

/** The part of JSON Schema that the API's description uses for input. */
export interface JsonSchema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

/** Things that the server really holds, which chance would never hit on. */
export interface Known {
  ids: string[];
  photo: Uint8Array;
}

type Values = fc.Arbitrary<unknown>;

const LONGEST_TEXT = 300;
const AWKWARD_TEXT = ['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '{"}', 'İ', 'ß', '\u{10ffff}', '\uffff'];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, -(2 ** 53), 1e308, '1e3', '9'.repeat(30), 'NaN'];
const AWKWARD_DATES = ['0000-01-01', '0001-01-01', '1900-02-28', '9999-12-31'];

function dates(): fc.Arbitrary<string> {
  const near = fc.integer({ min: -30, max: 800 }).map((days) => new Date(Date.now() + days * DAY_MS));
  return fc.oneof(
    near.map((date) => date.toISOString().slice(0, 10)),
    fc.constantFrom(...AWKWARD_DATES),
  );
}

function files({ photo }: Known): Values {
  const cutShort = fc.nat(photo.length).map((length) => photo.subarray(0, length));
  const damaged = fc.tuple(fc.nat(photo.length - 1), fc.nat(255)).map(([at, byte]) => photo.with(at, byte));
  return fc.oneof(cutShort, damaged, fc.uint8Array());
}

function texts(schema: JsonSchema, known: Known): Values {
  const { format, pattern, minLength = 0, maxLength = LONGEST_TEXT } = schema;
  if (format === 'uuid') return fc.oneof({ arbitrary: fc.constantFrom(...known.ids), weight: 4 }, fc.uuid());
  if (format === 'date') return dates();
  if (format === 'email') return fc.emailAddress();
  if (format === 'binary') return files(known);
  if (pattern) return fc.stringMatching(new RegExp(pattern, 'u'));
  const lengths = { minLength, maxLength };
  const longest = fc.string({ minLength: 1, unit: 'grapheme' }).map((text) => text.padEnd(maxLength, 'é'));
  return fc.oneof(fc.string(lengths), fc.string({ ...lengths, unit: 'binary' }), longest);
}

/** Values that the description allows. */
export function allowedBy(schema: JsonSchema, known: Known): Values {
  const { type, anyOf, properties = {}, required = [], items = {}, minimum = 0, maximum = 9999 } = schema;
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (anyOf) return fc.oneof(...anyOf.map((option) => allowedBy(option, known)));
  if (Array.isArray(type)) return fc.oneof(...type.map((one) => allowedBy({ ...schema, type: one }, known)));
  switch (type) {
    case 'object': {
      const fields = Object.entries(properties).map(([name, field]) => [name, allowedBy(field, known)] as const);
      return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
    }
    case 'array':
      return fc.array(allowedBy(items, known), { minLength: schema.minItems, maxLength: schema.maxItems });
    case 'string':
      return texts(schema, known);
    case 'integer':
    case 'number':
      return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: minimum, max: maximum }));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`The description does not say what this takes: ${JSON.stringify(schema)}`);
  }
}

/** Cursors are JSON in base64, so only one of that shape gets as far as a query. */
function cursors(known: Known): Values {
  const times = dates().map((date) => `${date}T23:59:59.999Z`);
  const part = fc.oneof(times, fc.constantFrom(...known.ids), fc.constantFrom(...AWKWARD_TEXT, ...AWKWARD_NUMBERS));
  const position = fc.oneof(fc.tuple(part, fc.constantFrom(...known.ids)), fc.array(part, { maxLength: 3 }), part);
  return position.map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'));
}

/** Values of the wrong type, just out of range, or hard for a database to store. */
export function malformedFor(schema: JsonSchema, known: Known, name: string): Values {
  const { minimum = 0, maximum = 0, maxLength = LONGEST_TEXT } = schema;
  const justOutside = [minimum - 1, maximum + 1, 'x'.repeat(maxLength + 1), '2027-02-30', undefined, null, [], {}];
  const anything = fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT),
    fc.constantFrom(...AWKWARD_NUMBERS),
    fc.constantFrom<unknown[]>(...justOutside),
    fc.jsonValue({ maxDepth: 2 }),
  );
  return name === 'cursor' ? fc.oneof(anything, { arbitrary: cursors(known), weight: 4 }) : anything;
}

/** One value within a request, at any depth. */
interface Place {
  name: string;
  schema: JsonSchema;
  /** A copy of `whole` with `value` in this place. */
  put(whole: unknown, value: unknown): unknown;
}

export function placesWithin({ anyOf = [], properties = {}, items }: JsonSchema): Place[] {
  const under = (name: string, schema: JsonSchema): Place[] => [
    { name, schema, put: (_, value) => value },
    ...placesWithin(schema),
  ];
  const inFields = Object.entries(properties).flatMap(([field, schema]) =>
    under(field, schema).map((place): Place => {
      return {
        ...place,
        put: (whole, value) => ({ ...Object(whole), [field]: place.put(Object(whole)[field], value) }),
      };
    }),
  );
  const inItems = (items ? under('item', items) : []).map((place): Place => {
    return { ...place, put: (whole, value) => [place.put(Object(whole)[0], value)] };
  });
  return [...inFields, ...inItems, ...anyOf.flatMap(placesWithin)];
}
