import { worksheetRoutes as routes } from '@movematch/domain';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import { dropWorksheet, readWorksheet, saveWorksheet } from './figures';
import { worksheets } from './tables';

export { toWorksheetRow } from './figures';

export const worksheetFeature: Feature = {
  endpoints: [
    handle(routes.read, ({ ctx, caller }) => readWorksheet(ctx, caller.id)),
    handle(routes.save, ({ ctx, caller, body }) => saveWorksheet(ctx, caller.id, body)),
  ],
  memberData: {
    textTables: [worksheets],
    exportSections: { worksheet: readWorksheet },
    onNewMove: dropWorksheet,
    onKeyLost: ({ db }) => db.delete(worksheets),
  },
};
