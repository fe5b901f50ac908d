import { ApiError, operatorRoutes } from '@modem/core';
import type { Feature } from '../../platform';
import { serveActions } from './actions';
import { serveCustomerRoutes } from './customers';
import { serveHelpDesk } from './help-desk';
import { importLines } from './imports/lines';
import { importHandler } from './imports/run';
import { importShops } from './imports/shops';

export const operatorFeature: Feature = (api, services) => {
  serveCustomerRoutes(api, services);
  serveHelpDesk(api, services);
  serveActions(api, services);

  api.raw(operatorRoutes.importLines, importHandler(services, importLines));
  api.raw(operatorRoutes.importShops, importHandler(services, importShops));

  api.raw(operatorRoutes.dump, async (_, reply) => {
    const archive = await services.database.dump?.();
    if (!archive) throw new ApiError('unsupported', 'PostgreSQL is backed up with pg_dump');
    return reply.type('application/x-tar').send(archive);
  });
};
