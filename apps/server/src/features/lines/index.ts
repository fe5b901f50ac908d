import { accountRoutes } from '@modem/core';
import type { Feature } from '../../platform';
import { linesOf, toLine } from './records';

export const linesFeature: Feature = (api, services) => {
  api.handle(accountRoutes.lines, async ({ caller }) =>
    (await linesOf(services.db, caller.accountId)).map((line) => toLine(services, line)),
  );
};
