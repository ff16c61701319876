import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, TEST_POSTGRES_URL } from '../testing';
import { failureCode } from './database';
import { openPostgres } from './postgres';

const MORE_THAN_THE_POOL_HOLDS = 25;
const SYNTAX_ERROR = '42601';

test.runIf(TEST_POSTGRES_URL)('a transaction that cannot begin gives its connection back', async () => {
  const scratch = await createScratchDatabase();
  onTestFinished(() => scratch.drop());
  const database = await openPostgres(scratch.url, pino({ level: 'silent' }));
  for (let attempt = 0; attempt < MORE_THAN_THE_POOL_HOLDS; attempt++) {
    const refused = database.db.transaction(async () => {}, { isolationLevel: 'unheard of' as never });
    expect(await refused.catch(failureCode)).toBe(SYNTAX_ERROR);
  }
  await database.close();
});
