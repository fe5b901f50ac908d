import { readdirSync } from 'node:fs';

export const SOURCE = new URL('../../apps/mobile/src/', import.meta.url);
export const filesIn = (folder) => readdirSync(new URL(folder, SOURCE), { recursive: true });

/** Every screen's path, such as `/modem/device/[mac]`. The root and unknown paths only redirect. */
export const ROUTES = filesIn('app')
  .map((file) => `/${file.replaceAll('\\', '/')}`)
  .filter((file) => file.endsWith('.tsx') && !/\/[_+]/.test(file))
  .map((file) => file.replace(/\/\(.*?\)|(\/index)?\.tsx$/g, ''))
  .filter(Boolean)
  .sort();

export const SIGNED_OUT_ROUTES = ['/sign-in', '/sign-in/recover'];

/** A new route with a parameter needs its value here. */
export async function pathOf(route, line) {
  const values = {
    '/modem/device/[mac]': async () => {
      const { devices } = await line.call('GET', '/snapshot');
      return devices.find(({ rssiDbm }) => rssiDbm !== null).mac;
    },
    '/modem/person/[id]': async () => {
      const id = crypto.randomUUID();
      const macs = [await values['/modem/device/[mac]']()];
      const schedules = [{ days: [1, 2, 3, 4, 7], from: '23:00', to: '06:00' }];
      await line.call('PUT', `/people/${id}`, { name: 'Maria Vittoria', macs, schedules });
      return id;
    },
    '/support/report/[id]': async () => (await line.call('GET', '/tickets'))[0].id,
    '/more/guide/[id]': () => 'modem-placement',
  };
  return route.includes('[') ? route.replace(/\[.+]/, await values[route]()) : route;
}
