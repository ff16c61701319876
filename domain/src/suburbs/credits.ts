import credits from './credits.json' with { type: 'json' };
import type { DataCredit } from './suburb';

/** The notices that the bundled file's licences require. The generator writes them with the file. */
export const SUBURB_DATA_CREDITS: readonly DataCredit[] = credits;
