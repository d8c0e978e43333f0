import type { Routes } from '../http/routes';
import { download } from '../http/shapes';
import { EXPORTS } from './all';
import { csvStream, exportQuery } from './csv';

export const hrExportRoutes: Routes = (api, services) => {
  for (const table of EXPORTS) {
    const description = `CSV with the columns ${table.columns.join(', ')}.`;
    api.get(
      `/export/${table.name}`,
      {
        schema: {
          summary: table.summary,
          description,
          querystring: exportQuery,
          response: { 200: download('text/csv') },
        },
      },
      ({ company, query, log }, reply) =>
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${table.name}-${query.from}-${query.to}.csv"`)
          .send(
            csvStream(table, services, company, query).on('error', (err) =>
              log.error({ err }, 'export failed'),
            ),
          ),
    );
  }
};
