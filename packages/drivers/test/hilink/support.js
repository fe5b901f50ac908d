import { randomBytes } from 'node:crypto';
import { lanDrivers } from '../../src';
import { buildXml, parseXml } from '../../src/shared/xml';

export const response = (content) => buildXml({ response: content });
export const fault = (code) => buildXml({ error: { code, message: '' } });

const toReply = (answer) => {
  const { status = 200, headers = {}, body = '' } = answer.status ? answer : { body: answer };
  return { status, headers, bytes: Buffer.from(body) };
};

/**
 * A driver on a modem that has only the given endpoints. A key is a path, or `POST path`; a value
 * is a body, `{ status, body }`, or a function that gives one.
 */
export function scripted(endpoints, otherwise = fault(100002)) {
  const calls = [];
  const sent = [];
  let now = Date.UTC(2026, 0, 1);
  const clock = { now: () => now, sleep: async (ms) => void (now += ms) };
  async function http({ method, url, body }) {
    const key = `${method === 'POST' ? 'POST ' : ''}${new URL(url).pathname.replace('/api/', '')}`;
    calls.push(key);
    if (body) sent.push({ key, ...parseXml(body, 'the request') });
    const answer = endpoints[key] ?? otherwise;
    return toReply(typeof answer === 'function' ? answer(body) : answer);
  }
  const credential = { username: null, password: 'on-the-label' };
  const url = 'http://modem.invalid';
  return {
    driver: lanDrivers.hilink({ url, credential, http, clock, randomBytes }),
    calls,
    clock,
    /** The parsed bodies that were posted to a path. */
    sentTo: (path) => sent.flatMap(({ key, request }) => (key === `POST ${path}` ? request : [])),
  };
}

export const readPart = async (part, endpoints) =>
  (await scripted(endpoints).driver.read([part]))[part];

/** Gives each answer in turn, and the last one from then on. */
export const inTurn =
  (...answers) =>
  () =>
    answers.length > 1 ? answers.shift() : answers[0];
