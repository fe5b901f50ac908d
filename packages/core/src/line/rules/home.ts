// The customer's side of the modem: repeaters, Wi-Fi and devices.
import { mayBeOnWifi, RADIO_BANDS, type DeviceReading } from '../../modem';
import { isAccepted, type Warning } from '../accepted';
import { figureOf, hasGrade, type LineFigure } from '../figures';
import { gradeSignalPercent, gradeWifiRetries, gradeWifiRssi } from '../grades';
import type { Finding } from '../verdict';
import { fault, note, type Situation } from './rule';

/** In a large office someone is always out of reach: fewer than one in this many is a note. */
const WEAK_ONE_IN = 25;

interface Measured {
  id: string;
  name: string | null;
  figures: LineFigure[];
}

const poorOf = <Item extends Measured>(items: Item[]): Item[] =>
  items.filter(({ figures }) => hasGrade(figures, 'poor'));

const weakestFirst = (a: Measured, b: Measured): number =>
  (a.figures[0]?.value ?? 0) - (b.figures[0]?.value ?? 0) || a.id.localeCompare(b.id);

const about = ({ id, name }: Omit<Measured, 'figures'>, count = 1): Pick<Finding, 'subject'> => ({
  subject: { id, name, others: count - 1 },
});

/** One that the customer has accepted must not hide another, so it is named only if all are. */
function toName<Item extends { id: string }>(
  code: Warning['code'],
  items: Item[],
  { facts }: Situation,
): Item[] {
  const news = items.filter((subject) => !isAccepted({ code, subject }, facts.accepted));
  return news.length ? news : items;
}

/** A departed device keeps its last figures, and a blocked one is meant to have no service. */
const onWifi = (devices: DeviceReading[] | null): DeviceReading[] =>
  (devices ?? []).filter((device) => mayBeOnWifi(device) && !device.blocked);

function isWifiOff({ networks }: Situation): boolean {
  const own = (networks ?? []).filter(({ band, main }) => main && band !== 'guest');
  return own.length > 0 && own.every(({ enabled }) => enabled === false);
}

export function repeaterLinks(situation: Situation): Finding[] {
  // With the Wi-Fi off, a wireless repeater is a victim and not the cause.
  const all = (situation.repeaters ?? []).filter(
    ({ backhaul }) => backhaul === 'cable' || !isWifiOff(situation),
  );
  const offline = toName(
    'repeater-offline',
    all.filter(({ online }) => online === false),
    situation,
  );
  // One that hangs off a dead repeater is cut off by it, so name the one nearest the modem.
  const dead = offline.find(({ parentId }) => !offline.some(({ id }) => id === parentId));
  const poor = poorOf(
    all
      .filter(({ online, backhaul }) => online !== false && backhaul !== 'cable')
      .map(({ id, name, backhaulRssiDbm, backhaulPercent }) => ({
        id,
        name,
        figures:
          backhaulRssiDbm === null
            ? figureOf('backhaulPercent', backhaulPercent, gradeSignalPercent)
            : figureOf('backhaulRssi', backhaulRssiDbm, gradeWifiRssi),
      })),
  );
  const weak = toName('weak-backhaul', poor, situation).sort(weakestFirst);
  return [
    ...(dead ? fault('repeater-offline', [], about(dead, offline.length)) : []),
    ...(weak[0] ? fault('weak-backhaul', weak[0].figures, about(weak[0], weak.length)) : []),
  ];
}

export const wifiOff = (situation: Situation): Finding[] =>
  isWifiOff(situation) ? fault('wifi-off') : [];

/** Being on the air does not show that the Wi-Fi is good: that takes a signal from its users. */
export function isWifiMeasured({ networks, devices }: Situation): boolean {
  const users = onWifi(devices);
  if (!users.length) return Boolean(devices && networks?.length);
  return users.some(({ rssiDbm, signalPercent }) => (rssiDbm ?? signalPercent) !== null);
}

export function wifiSignal(situation: Situation): Finding[] {
  const measured = onWifi(situation.devices)
    .map(({ mac, name, isCaller, rssiDbm, signalPercent }) => ({
      id: mac,
      name,
      isCaller,
      figures:
        rssiDbm === null
          ? figureOf('wifiPercent', signalPercent, gradeSignalPercent)
          : figureOf('wifiRssi', rssiDbm, gradeWifiRssi),
    }))
    .filter(({ figures }) => figures.length);
  const weak = toName('weak-wifi', poorOf(measured), situation).sort(weakestFirst);
  const worst = weak.find(({ isCaller }) => isCaller) ?? weak[0];
  if (!worst) return [];
  const matters = worst.isCaller || weak.length * WEAK_ONE_IN >= measured.length;
  return (matters ? fault : note)('weak-wifi', worst.figures, about(worst, weak.length));
}

/** Retries despite a sound signal, for half of a band's devices, mean that its channel is crowded. */
export function wifiInterference({ devices }: Situation): Finding[] {
  const heard = onWifi(devices).filter(
    ({ rssiDbm, retryPercent }) => retryPercent !== null && gradeWifiRssi(rssiDbm) !== 'poor',
  );
  for (const band of RADIO_BANDS) {
    const rates = heard.flatMap((device) => (device.band === band && device.retryPercent) || []);
    const poor = rates.filter((rate) => gradeWifiRetries(rate) === 'poor');
    if (poor.length && poor.length * 2 >= heard.filter((device) => device.band === band).length) {
      const evidence = figureOf('wifiRetries', Math.max(...poor), gradeWifiRetries);
      return fault('wifi-interference', evidence);
    }
  }
  return [];
}

export function blockedCaller({ devices }: Situation): Finding[] {
  const caller = devices?.find(({ isCaller, blocked }) => isCaller && blocked);
  return caller ? fault('device-blocked', [], about({ id: caller.mac, name: caller.name })) : [];
}
