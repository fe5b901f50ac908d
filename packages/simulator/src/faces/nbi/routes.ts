// GenieACS's northbound calls. Unlike the real one, it answers a malformed call with 400.
import { SECOND, toInstant, type Clock } from '@modem/core';
import { isNode, type ParameterNode } from '@modem/drivers/tr069';
import type { Face, FaceReply, FaceRequest } from '../../lan/face';
import { project, select } from './cache';
import type { ManagedDevice, StoredTask } from './managed-device';

export interface AcsState {
  clock: Clock;
  devices: Map<string, ManagedDevice>;
  saveMs: number;
  /** Files, presets and provisions, by collection and name. */
  stored: Record<'files' | 'presets' | 'provisions', Map<string, ParameterNode>>;
}

const json = (body: unknown, status: number = 200): FaceReply => ({
  status,
  headers: {
    'content-type': 'application/json',
    ...(Array.isArray(body) && { total: `${body.length}` }),
  },
  body: JSON.stringify(body),
});
const OFFLINE = 'Device is offline';

const filledList = (list: unknown): boolean => Array.isArray(list) && list.length > 0;
const namesObject = ({ objectName }: ParameterNode): boolean =>
  typeof objectName === 'string' && !objectName.endsWith('.');

const TASK_CHECKS = new Map<unknown, (task: ParameterNode) => boolean>([
  ['getParameterValues', (task) => filledList(task.parameterNames)],
  ['setParameterValues', (task) => filledList(task.parameterValues)],
  ['refreshObject', namesObject],
  ['addObject', namesObject],
  ['deleteObject', namesObject],
  ['reboot', () => true],
  ['provisions', (task) => filledList(task.provisions)],
  ['download', (task) => typeof task.file === 'string'],
]);

const wanted = (condition: unknown): unknown[] =>
  isNode(condition) && Array.isArray(condition.$in) ? condition.$in : [condition];

const matches = (condition: unknown, value: unknown): boolean =>
  isNode(condition) && typeof condition.$regex === 'string'
    ? new RegExp(condition.$regex).test(`${value}`)
    : wanted(condition).includes(value);

export function createNbiFace({ clock, devices, stored, saveMs }: AcsState): Face {
  let taskCount = 0;

  const deviceIdByTask = new Map<string, string>();

  function ownerOf(taskId: string): ManagedDevice | undefined {
    const device = devices.get(deviceIdByTask.get(taskId) ?? '');
    const holds = device?.faults.has(taskId) || device?.tasks.some(({ _id }) => _id === taskId);
    return holds ? device : undefined;
  }

  function devicesFor(condition: unknown): ManagedDevice[] {
    const found =
      condition === undefined
        ? [...devices.values()]
        : wanted(condition).flatMap((id) => devices.get(String(id)) ?? []);
    for (const device of found) device.catchUp();
    return found;
  }

  function documents(collection: string, filter: ParameterNode): ParameterNode[] | undefined {
    if (collection === 'devices') return devicesFor(filter._id).map(({ saved }) => saved);
    const taskId = typeof filter._id === 'string' ? filter._id.slice(-24) : undefined;
    const owner = taskId ? (ownerOf(taskId)?.id ?? '') : filter.device;
    if (collection === 'tasks') return devicesFor(owner).flatMap(({ tasks }) => tasks);
    if (collection === 'faults')
      return devicesFor(owner).flatMap((one) => [...one.faults.values()]);
    const shelf = Object.entries(stored).find(([name]) => name === collection)?.[1];
    return shelf && [...shelf.values()];
  }

  function find(collection: string, query: URLSearchParams): FaceReply {
    const filter: ParameterNode = JSON.parse(query.get('query') ?? '{}');
    const found = documents(collection, filter)?.filter((document) =>
      Object.entries(filter).every(([key, value]) => matches(value, document[key])),
    );
    if (!found) return { status: 404, body: '404 Not Found' };
    const projection = query.get('projection');
    const selection = projection && select(['_id', ...projection.split(',')]);
    return json(selection ? found.map((document) => project(document, selection)) : found);
  }

  function queue(device: ManagedDevice, given: ParameterNode): StoredTask {
    const _id = (taskCount += 1).toString(16).padStart(24, '0');
    const task = {
      timestamp: toInstant(clock.now()),
      ...given,
      _id,
      device: device.id,
    } as StoredTask;
    if (given.expiry) task.expiry = toInstant(clock.now() + Number(given.expiry) * SECOND);
    const replaced = device.tasks.find(
      ({ uniqueKey }) => uniqueKey && uniqueKey === task.uniqueKey,
    );
    if (replaced) device.withdraw(replaced._id);
    device.tasks.push(task);
    deviceIdByTask.set(_id, device.id);
    return task;
  }

  function wake(device: ManagedDevice): boolean {
    if (device.inSession || !device.cpe.takesCalls()) return false;
    if (saveMs) device.saveSlowly(saveMs);
    return device.connect();
  }

  function postTask(id: string, { body, query }: FaceRequest): FaceReply {
    const [device] = devicesFor(id);
    if (!device) return { status: 404, body: 'No such device' };
    if (!body) return wake(device) ? {} : { status: 504, statusText: OFFLINE, body: OFFLINE };
    const given: unknown = JSON.parse(body);
    if (!isNode(given) || !TASK_CHECKS.get(given.name)?.(given)) return { status: 400 };
    const task = queue(device, given);
    if (!query.has('connection_request')) return json(task, 202);
    if (!wake(device)) return { ...json(task, 202), statusText: OFFLINE };
    const faulted = device.faults.has(task._id);
    return faulted ? { ...json(task, 202), statusText: 'Task faulted' } : json(task);
  }

  function remove(collection: string, id: string): FaceReply {
    const taskId = id.slice(-24);
    const device = ownerOf(taskId);
    device?.catchUp();
    const queued = device?.tasks.some(({ _id }) => _id === taskId);
    if (collection === 'tasks' && !queued) return { status: 404, body: 'Task not found' };
    if (device?.inSession) return { status: 503, body: 'Device is in session' };
    device?.withdraw(taskId);
    return {};
  }

  function tag(id: string, name: string, { method }: FaceRequest): FaceReply {
    const device = devices.get(id);
    if (!device) return { status: 404, body: 'No such device' };
    device.tags[method === 'POST' ? 'add' : 'delete'](name);
    return {};
  }

  function store(collection: string, _id: string, { headers, body }: FaceRequest): FaceReply {
    if (collection === 'files') {
      const metadata = { fileType: headers.filetype, version: headers.version };
      stored.files.set(_id, { _id, length: body.length, metadata });
      return { status: 201 };
    }
    if (collection === 'presets') stored.presets.set(_id, { ...JSON.parse(body), _id });
    else if (collection === 'provisions') stored.provisions.set(_id, { _id, script: body });
    else return { status: 405 };
    return {};
  }

  return (request) => {
    try {
      const [, collection = '', id, action, name] = request.path.split('/').map(decodeURIComponent);
      const { method } = request;
      if (!id) return method === 'GET' ? find(collection, request.query) : { status: 405 };
      if (method === 'POST' && collection === 'devices' && action === 'tasks') {
        return postTask(id, request);
      }
      if (collection === 'devices' && action === 'tags' && name) return tag(id, name, request);
      if (method === 'DELETE' && /^(tasks|faults)$/.test(collection)) return remove(collection, id);
      return method === 'PUT' ? store(collection, id, request) : { status: 405 };
    } catch (error) {
      if (error instanceof SyntaxError || error instanceof URIError) return { status: 400 };
      throw error;
    }
  };
}
