import { accountRoutes } from '@modem/core';
import type { Feature } from '../../platform';
import { linesOf, toLine } from './records';

export const linesFeature: Feature = (api, services) => {
  const { db } = services;

  api.handle(accountRoutes.lines, async ({ caller }) =>
    (await linesOf(db, caller.accountId)).map((line) => toLine(services, line)),
  );
};
