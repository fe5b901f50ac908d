import {
  ApiError,
  excuseEnd,
  MAX_PEOPLE,
  MAX_PERSON_DEVICES,
  MAX_TRACKED_DEVICES,
  pauseEnd,
  peopleRoutes,
  retryRefusals,
  toInstant,
  withDeviceRules,
  withoutDevices,
  withPerson,
} from '@modem/core';
import type { AccessRules, Household, Person } from '@modem/core';
import { z } from 'zod';
import { checked, type Db, type Feature, type Services } from '../../platform';
import { markKnown } from '../devices/labels';
import { withLine } from '../operations/records';
import { absorbBlock, reviewSoon, startOnNewModem } from './hooks';
import { readSituation, toHousehold, type Situation } from './household';
import { reconcile, reconcileDueLines, SWEEP_MS } from './reconcile';

async function requireSituation(services: Services, db: Db, lineId: string): Promise<Situation> {
  const situation = await readSituation(services, db, lineId);
  if (!situation) throw new ApiError('not-found', 'no such line');
  return situation;
}

function requirePerson({ people }: AccessRules, id: string): Person {
  const person = people.find((one) => one.id === id.toLowerCase());
  if (person) return person;
  throw new ApiError('not-found', 'this line has no such person', { reason: 'no-such-person' });
}

/** A rule is taken only where the backend can both apply and end it. */
function requireReach({ obstacle }: Situation): void {
  if (!obstacle) return;
  const message = obstacle === 'unmanaged' ? 'no ACS manages this modem' : 'the modem cannot block';
  throw new ApiError('unsupported', message, { reason: obstacle });
}

function checkSize({ people, devices }: AccessRules): void {
  const refusal =
    (people.length > MAX_PEOPLE && `a line has at most ${MAX_PEOPLE} people`) ||
    (people.some(({ macs }) => macs.length > MAX_PERSON_DEVICES) &&
      `a person has at most ${MAX_PERSON_DEVICES} devices`) ||
    (Object.keys(devices).length > MAX_TRACKED_DEVICES &&
      `a line has rules for at most ${MAX_TRACKED_DEVICES} devices`);
  if (refusal) throw new ApiError('conflict', refusal, { reason: 'too-many' });
}

export const peopleFeature: Feature = (api, services) => {
  const { db, clock, jobs } = services;

  /** Changes the rules in place, and sets about applying them. `known` are no longer strangers. */
  const edit = (
    lineId: string,
    change: (rules: AccessRules, situation: Situation) => void,
    known: string[] = [],
  ): Promise<Household> =>
    withLine(services, lineId, async (work) => {
      const situation = await requireSituation(services, work.tx, lineId);
      const { row } = situation;
      change(row.rules, situation);
      checkSize(row.rules);
      await markKnown(work.tx, lineId, known);
      row.enforcement = retryRefusals(row.enforcement, situation.time.now);
      await reconcile(work, situation);
      return toHousehold(situation);
    });

  api.handle(peopleRoutes.household, async ({ line }) =>
    toHousehold(await requireSituation(services, db, line.id)),
  );

  api.handle(peopleRoutes.save, ({ line, params, body }) => {
    const id = checked(z.uuid(), params.personId, "a person's id is a UUID").toLowerCase();
    function save(rules: AccessRules, situation: Situation): void {
      const before = rules.people.find((person) => person.id === id)?.schedules ?? [];
      if (body.schedules.length > before.length) requireReach(situation);
      rules.people = withPerson(rules.people, id, body, situation.addressesOf);
    }
    return edit(line.id, save, body.macs);
  });

  api.handle(peopleRoutes.remove, async ({ line, params }) => {
    await edit(line.id, (rules) => {
      rules.people = rules.people.filter(({ id }) => id !== params.personId.toLowerCase());
    });
  });

  api.handle(peopleRoutes.pause, ({ line, params, body: { pause, excuse } }) =>
    edit(line.id, (rules, situation) => {
      const person = requirePerson(rules, params.personId);
      if (pause) requireReach(situation);
      if (pause !== undefined) person.pausedUntil = pauseEnd(pause, situation.time);
      if (excuse) person.excusedUntil = excuseEnd(person, excuse, situation.time);
    }),
  );

  api.handle(peopleRoutes.setDevices, ({ line, body: { macs, personId, pause, blocked } }) => {
    function set(rules: AccessRules, situation: Situation): void {
      const { addressesOf, time } = situation;
      if (personId !== undefined) {
        rules.people = withoutDevices(rules.people, macs, addressesOf);
        if (personId) requirePerson(rules, personId).macs.push(...new Set(macs));
      }
      if (pause || blocked) requireReach(situation);
      if (pause === undefined && blocked === undefined) return;
      rules.devices = withDeviceRules(rules.devices, macs.flatMap(addressesOf), {
        ...(pause !== undefined && { pausedUntil: pauseEnd(pause, time) }),
        ...(blocked !== undefined && { blocked }),
        setAt: toInstant(time.now),
      });
    }
    return edit(line.id, set, personId ? macs : []);
  });

  jobs.every('apply-rules', SWEEP_MS, () => reconcileDueLines(services));
  services.onOperationEnded.push((tx, operation) => absorbBlock(tx, operation, clock.now()));
  services.onDevicesRegrouped.push((tx, lineId) => reviewSoon(tx, lineId, clock.now()));
  services.onModemReplaced.push((tx, lineId) => startOnNewModem(tx, lineId, clock.now()));
};
