import { fileURLToPath } from 'node:url';

// The packaged program is bundled into server/dist, at the same depth as this file.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
