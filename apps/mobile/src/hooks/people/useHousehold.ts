import { peopleRoutes, SECOND, type Household } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLineQuery } from '../useLineQuery';

export const useHousehold = (): UseQueryResult<Household> =>
  useLineQuery(peopleRoutes.household, { persist: true, pollMs: 10 * SECOND });
