// A browser chooses its own route and tells nothing of the Wi-Fi that it is on.
import type { CreateAxiosDefaults } from 'axios';

/** A page cannot send a modem's cookie itself, so the browser must. */
export const LAN_HTTP: CreateAxiosDefaults = {
  withCredentials: true,
  transformRequest: (body: unknown, headers) => {
    headers.delete('Cookie');
    return body;
  },
};

export const overLan = <T>(call: () => Promise<T>): Promise<T> => call();
export const overInternet = overLan;
export const hasLan = async (): Promise<boolean> => navigator.onLine;
export const phoneBssid = async (): Promise<string | null> => null;
export const phoneAddress = async (): Promise<string | null> => null;
