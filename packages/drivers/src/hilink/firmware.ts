import { ModemError } from '@modem/core';
import { ifGiven } from '../shared/failures';
import { toNumber, toText } from '../shared/values';
import { MAX_AGE_MS } from './endpoints';
import { listIn } from './reply';
import type { Session } from './session';
import { plainPayload } from './wire';

// The values of CurrentComponentStatus are undocumented; these follow the modems' own web pages.
const SEARCHING = [10, 11];
const WAITING_FOR_CONSENT = [12, 31, 50];
const UNDER_WAY = [30, 40, 60];
const FAILED = [20, 70, 80];

const CONTROL_RESTART = 1;

const SEARCH_POLL_MS = 2000;
const SEARCH_POLLS = 15;

async function readStage(session: Session, maxAgeMs = 0): Promise<number> {
  const status = await session.get('online-update/status', maxAgeMs);
  return toNumber(status.CurrentComponentStatus) ?? 0;
}

export async function readOfferedFirmware(session: Session): Promise<string | null> {
  if (!WAITING_FOR_CONSENT.includes(await readStage(session, MAX_AGE_MS.rare))) return null;
  const offer = await session.get('online-update/url-list', MAX_AGE_MS.rare);
  return toText(listIn(offer.ComponentList, 'Component')[0]?.Version);
}

async function search(session: Session): Promise<number> {
  await session.ask('online-update/check-new-version', {});
  for (let polls = 0; polls < SEARCH_POLLS; polls++) {
    session.forget('online-update/status');
    const stage = await readStage(session);
    if (!SEARCHING.includes(stage)) return stage;
    await session.options.clock.sleep(SEARCH_POLL_MS);
  }
  throw new ModemError('busy', 'the modem is still looking for newer firmware');
}

function refuseWhileUpdating(stage: number | null): void {
  if (stage && UNDER_WAY.includes(stage)) throw new ModemError('busy', 'the modem is updating');
}

export async function firmwareFailure(session: Session): Promise<string | null> {
  const stage = await readStage(session);
  return FAILED.includes(stage) ? `the modem's update ended with status ${stage}` : null;
}

export async function restart(session: Session): Promise<void> {
  refuseWhileUpdating(await ifGiven(readStage(session)));
  await session.change('device/control', plainPayload({ Control: CONTROL_RESTART }));
}

/** Has the modem install the version that it finds by itself. */
export async function updateFirmware(session: Session): Promise<void> {
  let stage = await readStage(session);
  refuseWhileUpdating(stage);
  if (!WAITING_FOR_CONSENT.includes(stage)) stage = await search(session);
  if (!WAITING_FOR_CONSENT.includes(stage)) {
    throw new ModemError('rejected', 'the modem found no newer firmware');
  }
  await session.change('online-update/ack-newversion', plainPayload({ userAckNewVersion: 0 }));
}
