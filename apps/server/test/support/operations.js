import { randomUUID } from 'node:crypto';
import { MINUTE, operationRoutes, SECOND } from '@modem/core';

const PATIENCE_MS = 15 * MINUTE;

export const wifi = (...changes) => ({ kind: 'wifi', changes });

/** A signed-in phone and the simulated modem of one of its lines. */
export async function onLine(server, username, lineId) {
  const phone = await server.signIn(username);
  const modem = server.home(lineId);
  const call = (route, input = {}) =>
    phone.call(route, { ...input, params: { id: lineId, ...input.params } });
  const get = (operationId) => call(operationRoutes.get, { params: { operationId } });
  const submit = (body, operationId = randomUUID()) =>
    call(operationRoutes.submit, { params: { operationId }, body });

  /** Moves the clock on in small steps until `reached`. */
  async function until(reached, advance = server.advance) {
    const giveUpAt = server.clock.now() + PATIENCE_MS;
    while (!(await reached())) {
      if (server.clock.now() > giveUpAt) throw new Error('the awaited state was never reached');
      await advance(SECOND);
    }
  }

  async function finish(id, advance) {
    await until(async () => (await get(id)).state !== 'running', advance);
    return get(id);
  }

  return {
    phone,
    modem,
    call,
    get,
    submit,
    until,
    finish,
    run: async (request) => finish((await submit(request)).id),
    network: (band) => modem.networks().find((network) => network.band === band),
    wifiDevice: () => modem.devices().find(({ link, role }) => link === 'wifi' && role !== 'phone'),
  };
}
