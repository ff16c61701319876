import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The names of the needles found in any file under the folder, or in the logs. */
export function foundIn(folder: string, needles: Record<string, string | Buffer>, logs: string[] = []): string[] {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const haystacks = [
    Buffer.from(logs.join('')),
    ...files.map((file) => readFileSync(join(file.parentPath, file.name))),
  ];
  return Object.entries(needles)
    .filter(([, needle]) => haystacks.some((bytes) => bytes.includes(needle)))
    .map(([name]) => name);
}
