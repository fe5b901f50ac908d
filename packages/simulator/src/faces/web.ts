import type { Home } from '../home/home';
import type { Face } from '../lan/face';

/** A modem with no LAN protocol that the app speaks: every address gives its login page. */
export function createWebFace(home: Home): Face {
  return () => ({
    headers: { 'content-type': 'text/html' },
    body: `<!DOCTYPE html><html><title>${home.modem().model}</title><body>Log in</body></html>`,
  });
}
