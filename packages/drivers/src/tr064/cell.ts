// The mobile side of a box that has one.
import { orNull, type CellSignal, type LineReading, type LineSetup } from '@modem/core';
import { ifGiven } from '../shared/failures';
import { parseBands, parseSignal, toCellSignal, toRadio } from '../shared/signal';
import { toFlag, toText } from '../shared/values';
import { parseXml, xmlList, type XmlElement } from '../shared/xml';
import type { Box } from './box';

const MOBILE = 'X_AVM-DE_WANMobileConnection';

const SIM_STATES: [RegExp, LineSetup][] = [
  [/no SIM|SIM.*(missing|defect)/i, 'no-sim'],
  [/enter P(IN|UK)|P(IN|UK) not possible/i, 'sim-locked'],
];

/** The list has the cells that the box only hears, too. */
async function connectedCells(xml: string): Promise<XmlElement[]> {
  const cells = xmlList(xmlList(parseXml(xml, 'the cell list').CellList)[0]?.Cell);
  return ['primary', 'secondary'].flatMap((role) =>
    cells.filter((cell) => toText(cell.Connected) === role),
  );
}

function signalOf(cells: XmlElement[], type: RegExp, letter: 'B' | 'N'): CellSignal | null {
  const carriers = cells.filter((cell) => type.test(toText(cell.CellType) ?? ''));
  const bands = new Set(carriers.flatMap((cell) => parseBands(cell.Band, letter)));
  const { RSRP, Rsrp, RSRQ, Rsrq, SINR, Sinr } = carriers[0] ?? {};
  // A figure that was not measured is 0.
  const [rsrq, sinr] = [Rsrq ?? RSRQ, Sinr ?? SINR].map((value) => (Number(value) ? value : null));
  return toCellSignal({ rsrp: RSRP ?? Rsrp, rsrq, sinr }, [...bands]);
}

export async function readCell(box: Box): Promise<Partial<LineReading>> {
  const mobile = await ifGiven(box.read(MOBILE, 'GetInfoEx'));
  const cells = (await orNull(connectedCells(mobile?.CellList ?? ''))) ?? [];
  const radio = toRadio(signalOf(cells, /lte/i, 'B'), signalOf(cells, /nr|5g/i, 'N'));
  const ofAntenna = parseSignal('rsrp', /-\d+/.exec(mobile?.SignalRSRP0 ?? '')?.[0]);
  return { ...radio, rsrpDbm: radio.rsrpDbm ?? ofAntenna.value };
}

/** What keeps a mobile box offline that its owner can mend. */
export async function readMobileObstacle(box: Box): Promise<LineSetup | null> {
  const info = await ifGiven(box.read(MOBILE, 'GetInfo'));
  const sim = SIM_STATES.find(([words]) => words.test(info?.Status ?? ''))?.[1];
  return sim ?? (toFlag(info?.Enabled ?? info?.Enable) === false ? 'data-off' : null);
}
