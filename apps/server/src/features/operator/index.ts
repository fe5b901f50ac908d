import { ApiError, operatorRoutes } from '@modem/core';
import type { Feature } from '../../platform';
import { serveCustomerRoutes } from './customers';
import { prepareLineImport } from './import-lines';
import { prepareShopImport } from './import-shops';
import { importHandler } from './importing';

export const operatorFeature: Feature = (api, services) => {
  serveCustomerRoutes(api, services);

  api.raw(
    operatorRoutes.importLines,
    importHandler((bytes) => prepareLineImport(services, bytes)),
  );
  api.raw(
    operatorRoutes.importShops,
    importHandler((bytes) => prepareShopImport(services.db, bytes)),
  );

  api.raw(operatorRoutes.dump, async (_, reply) => {
    const archive = await services.database.dump?.();
    if (!archive) throw new ApiError('unsupported', 'PostgreSQL is backed up with pg_dump');
    return reply.type('application/x-tar').send(archive);
  });
};
