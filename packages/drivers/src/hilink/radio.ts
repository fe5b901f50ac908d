// Network mode, 4G band lock and antenna. The first two are one block, which is written whole.
import { MAX_LTE_BAND, ModemError } from '@modem/core';
import type { AntennaChoice, ModemSettings, NetworkMode, RadioEdit } from '@modem/core';
import { firstOffered, ifGiven } from '../shared/failures';
import { toText } from '../shared/values';
import { xmlList, type XmlElement } from '../shared/xml';
import { MAX_AGE_MS } from './endpoints';
import { listIn } from './reply';
import type { Session } from './session';
import { plainPayload } from './wire';

const [MODE, CHOICES] = ['net/net-mode', 'net/net-mode-list'] as const;
const AUTOMATIC = '00';
const GENERATIONS = { '2G': '01', '3G': '02', '4G': '03', '5G': '08' };

/** Newer firmware's first. A choice's code is its place in `choices`. */
const ANTENNAS = [
  {
    path: 'device/antenna_set_type',
    field: 'antennasettype',
    choices: ['auto', 'external', 'internal', 'mixed'],
  },
  {
    path: 'device/antenna_settings',
    field: 'antenna_type',
    choices: ['internal', 'external', 'mixed', 'auto'],
  },
] as const;

/** A code such as `0302` names generations in order. Null if we could not write it back. */
function toMode(code: unknown): NetworkMode | null {
  const text = toText(code) ?? '';
  if (text === AUTOMATIC) return [];
  const names = Object.keys(GENERATIONS) as NetworkMode;
  const mode = (text.match(/../g) ?? []).flatMap((pair) =>
    names.filter((name) => GENERATIONS[name] === pair),
  );
  return modeCode([...new Set(mode)]) === text ? mode : null;
}

const modeCode = (mode: NetworkMode): string =>
  mode.map((name) => GENERATIONS[name]).join('') || AUTOMATIC;

/** Bit n−1 of a mask is band n. */
function toBands(mask: unknown): number[] {
  const hex = /^(?:0x)?([\da-f]+)$/i.exec(toText(mask) ?? '')?.[1] ?? '0';
  const bits = [...BigInt(`0x${hex.slice(-MAX_LTE_BAND / 4)}`).toString(2)].reverse();
  return bits.flatMap((bit, at) => (bit === '1' ? at + 1 : []));
}

const toMask = (bands: number[]): string =>
  bands
    .reduce((mask, band) => mask | (1n << BigInt(band - 1)), 0n)
    .toString(16)
    .toUpperCase();

/** The modem's bands, and the mask that its own page writes for "all bands". */
function bandChoices(list: XmlElement | null): { choices: number[]; all: string } {
  const masks = listIn(list?.LTEBandList, 'LTEBand').flatMap(({ Value }) => toText(Value) ?? []);
  const all = masks.find((mask) => /f{8}$/i.test(mask));
  const choices = [...new Set(masks.filter((mask) => mask !== all).flatMap(toBands))].sort(
    (a, b) => a - b,
  );
  return { choices, all: all ?? toMask(choices) };
}

const findAntenna = (session: Session) =>
  firstOffered(
    ...ANTENNAS.map((place) => async () => ({ ...place, block: await session.get(place.path) })),
  );

export async function readRadioSettings(
  session: Session,
): Promise<Pick<ModemSettings, 'networkMode' | 'bandLock' | 'antenna'>> {
  const block = await ifGiven(session.get(MODE));
  const list = block && (await ifGiven(session.get(CHOICES, MAX_AGE_MS.rare)));
  const place = await ifGiven(findAntenna(session));

  const mode = toMode(block?.NetworkMode);
  const modes = [xmlList(list?.AccessList)[0]?.Access]
    .flat()
    .map(toMode)
    .filter((one) => one !== null);
  const { choices } = bandChoices(list);
  const allowed = toBands(block?.LTEBand);
  const isLocked = choices.some((band) => !allowed.includes(band));
  return {
    networkMode: mode && { value: mode, choices: modes },
    bandLock: choices.length && allowed.length ? { value: isLocked ? allowed : [], choices } : null,
    antenna:
      place?.choices.find((_, code) => `${code}` === toText(place.block[place.field])) ?? null,
  };
}

async function changeAntenna(session: Session, choice: AntennaChoice): Promise<void> {
  const { path, field, choices, block } = await findAntenna(session);
  await session.change(path, plainPayload({ ...block, [field]: choices.indexOf(choice) }));
}

async function maskFor(session: Session, bands: number[]): Promise<string> {
  if (bands.length > 0) return toMask(bands);
  const { choices, all } = bandChoices(await session.get(CHOICES, MAX_AGE_MS.rare));
  if (choices.length === 0) throw new ModemError('unsupported', 'the modem lists no bands');
  return all;
}

export async function changeRadio(session: Session, edit: RadioEdit): Promise<void> {
  if (edit.type === 'antenna') return changeAntenna(session, edit.value);
  const field =
    edit.type === 'network-mode'
      ? { NetworkMode: modeCode(edit.value) }
      : { LTEBand: await maskFor(session, edit.value) };
  await session.change(MODE, plainPayload({ ...(await session.get(MODE)), ...field }));
}
