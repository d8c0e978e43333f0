import { pageQuery } from '../http/paging';
import type { Routes } from '../http/routes';
import { changesAfter } from './feed';
import { FEED_PAGE } from './shapes';

export const hrChangeRoutes: Routes = (api, { db }) => {
  api.get(
    '/changes',
    {
      schema: {
        summary: 'Everything submitted or decided, in order',
        description: 'Keep nextCursor and send it next time. While hasMore is true, ask again at once.',
        querystring: pageQuery,
        response: { 200: FEED_PAGE },
      },
    },
    ({ company, query }) => changesAfter(db, company.id, query),
  );
};
