import { deviceRoutes } from '@modem/core';
import { useLineMutation } from '../useLineQuery';

/** Saves a device's name, type or room. Every list shows the change once it resolves. */
export const useLabelDevice = (): ReturnType<typeof useLineMutation<typeof deviceRoutes.label>> =>
  useLineMutation(deviceRoutes.label, { refreshes: [deviceRoutes.directory] });
