import { sql, type Column, type GetColumnData, type SQL } from 'drizzle-orm';

type Fields = Record<string, Column | SQL>;

type RowOf<Selected extends Fields> = {
  [Name in keyof Selected]: Selected[Name] extends Column
    ? GetColumnData<Selected[Name]>
    : Selected[Name] extends SQL<infer Value>
      ? Value
      : never;
};

/** Names the cells that `jsonRow` selects. */
export function rowReader<Selected extends Fields>(fields: Selected): (cells: unknown[]) => RowOf<Selected> {
  const names = Object.keys(fields);
  return (cells) => {
    // Starting from a copy gives every row one shape, which keeps reading its fields fast.
    const row: Record<string, unknown> = { ...fields };
    for (let at = 0; at < names.length; at++) row[names[at] as string] = cells[at];
    return row as RowOf<Selected>;
  };
}

/** Selects a wide row as one JSON array, which is far quicker than the driver and Drizzle converting cell by cell. */
export function jsonRow<Selected extends Fields>(fields: Selected): { row: SQL<RowOf<Selected>> } {
  // Nested, because Drizzle drops the table's name from a column that a selection names directly.
  const cells = Object.values(fields).map((field) => sql`${field}`);
  return { row: sql`json_build_array(${sql.join(cells, sql`, `)})`.mapWith(rowReader(fields)) };
}
