import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fromCsv } from './csv';
import { toColumns } from './columns';
import { fromPackages } from './packages';

const write = (file: string, content: unknown): void =>
  writeFileSync(new URL(`../../src/suburbs/${file}`, import.meta.url), `${JSON.stringify(content, null, 2)}\n`);

const [csvPath] = process.argv.slice(2);

try {
  // npm runs a workspace's script in that workspace, and says in INIT_CWD where the command was typed.
  const { suburbs, credits } = csvPath ? fromCsv(resolve(process.env.INIT_CWD ?? '', csvPath)) : fromPackages();
  write('suburbs.json', toColumns(suburbs));
  write('credits.json', credits);
  console.log(`Wrote ${suburbs.length} suburbs.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
