import type { AppContext } from '../context';

/** The key of every file that the database refers to. */
export async function listStoredFiles({ memberData, db }: AppContext): Promise<string[]> {
  return (await Promise.all(memberData.map(({ storedFiles }) => storedFiles?.(db) ?? []))).flat();
}
