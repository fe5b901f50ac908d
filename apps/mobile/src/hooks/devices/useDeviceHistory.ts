import { deviceRoutes, MINUTE, type DevicePoint, type DeviceSpan } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLineQuery } from '../useLineQuery';
import { DIRECTORY_EVERY_MS } from './useDevices';

export const useDeviceHistory = (mac: string, span: DeviceSpan): UseQueryResult<DevicePoint[]> =>
  useLineQuery(deviceRoutes.history, {
    params: { mac },
    query: { span },
    pollMs: span === 'raw' ? DIRECTORY_EVERY_MS : 5 * MINUTE,
  });

/** A period's middle falls on the line's own date in whatever time zone the phone is. */
export const middleOf = ({ startAt, endAt }: DevicePoint): number =>
  (Date.parse(startAt) + Date.parse(endAt)) / 2;
