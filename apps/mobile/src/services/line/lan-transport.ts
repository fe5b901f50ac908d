import { createHttpTransport, type HttpTransport } from '@modem/drivers';
import type { CreateAxiosDefaults } from 'axios';

/** HTTP for the LAN drivers. `overLan` sends a call over the Wi-Fi, whatever the system prefers. */
export function lanTransport(
  defaults: CreateAxiosDefaults,
  overLan: <T>(call: () => Promise<T>) => Promise<T>,
): HttpTransport {
  const send = createHttpTransport(defaults);
  return (request) => overLan(() => send(request));
}
