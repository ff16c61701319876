import { sql, type Column, type GetColumnData, type SQL } from 'drizzle-orm';

type Fields = Record<string, Column | SQL>;

type RowOf<Selected extends Fields> = {
  [Name in keyof Selected]: Selected[Name] extends Column
    ? GetColumnData<Selected[Name]>
    : Selected[Name] extends SQL<infer Value>
      ? Value
      : never;
};

/** Selects a wide row as one JSON value, which parses far faster than the driver and Drizzle convert cell by cell. */
export function jsonRow<Selected extends Fields>(fields: Selected): { row: SQL<RowOf<Selected>> } {
  const pairs = Object.entries(fields).map(([name, field]) => sql`${sql.raw(`'${name}'`)}, ${field}`);
  return { row: sql`json_build_object(${sql.join(pairs, sql`, `)})` };
}
