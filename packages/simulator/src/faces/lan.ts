import { createHilinkFace } from './hilink';
import { createTr064Face } from './tr064';
import { createWebFace } from './web';
import { createHome, type Home } from '../home/home';
import type { ModemSpec } from '../home/spec';
import { fttcHome, fwaHome } from '../presets/homes';
import { connectFace, type FaceConnection } from '../lan/connect-face';
import type { Face, LinkOptions } from '../lan/face';
import { serveFace, type FaceServer, type ServeOptions } from '../lan/serve-face';

const FACES: Record<ModemSpec['lan'], (home: Home) => Face> = {
  tr064: createTr064Face,
  hilink: createHilinkFace,
  web: createWebFace,
};

const STRANGER_SEED = 500_000;
const strangers = new WeakMap<Home, Home>();

/** The friend's home that answers under the `stranger-modem` fault. Its `counts` show any login. */
export function strangerOf(home: Home): Home {
  let stranger = strangers.get(home);
  if (!stranger) {
    const preset = home.modem().lan === 'hilink' ? fwaHome : fttcHome;
    stranger = createHome(preset(STRANGER_SEED + home.spec.seed), home.clock);
    strangers.set(home, stranger);
  }
  return stranger;
}

/** Whatever answers at the home's LAN address, through changes of modem. */
function lanOf(home: Home): { face: Face; reachable: () => boolean } {
  const faces = new Map<string, Face>();
  const answering = (): Home => (home.hasFault('stranger-modem') ? strangerOf(home) : home);
  return {
    reachable: () => answering().lanReachable(),
    face(request) {
      const { serial, lan } = answering().modem();
      const face = faces.get(serial) ?? FACES[lan](answering());
      faces.set(serial, face);
      return face(request);
    },
  };
}

/** One loopback port for the home's LAN address. It drops connections while the phone is off it. */
export function serveLan(home: Home, options: ServeOptions = {}): Promise<FaceServer> {
  const { face, reachable } = lanOf(home);
  return serveFace(face, { reachable, ...options });
}

/** The same with no socket: give `url` and `http` to a LAN driver. */
export function connectLan(home: Home, options: LinkOptions = {}): FaceConnection {
  const { face, reachable } = lanOf(home);
  return connectFace(face, { reachable, ...options });
}
