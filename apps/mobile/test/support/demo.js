// Points the app at a real demo. Import it before any of the app's modules.
import { join } from 'node:path';
import { startDemo } from '../../../../e2e/support/demo';

// Under Jest, only axios's Node build reaches a real server.
jest.mock('axios', () => {
  const axios = jest.requireActual('../../../../node_modules/axios/dist/node/axios.cjs');
  axios.defaults.adapter = 'http';
  return axios;
});
jest.mock('@/services/platform/api-address', () => ({ apiUrl: (path) => mockDemo.url + path }));
jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, emit() {}, disconnect() {} }) }));

let mockDemo;

/** Runs a demo for this file's tests. `closeApp` ends what would go on calling it. */
export function runDemo(closeApp) {
  beforeAll(async () => {
    mockDemo = await startDemo(['--no-history'], { root: join(__dirname, '../../../..') });
  }, 120_000);
  afterAll(async () => {
    await closeApp();
    await mockDemo.stop();
  });
}

export function flip(lineId, name, value) {
  const url = `${mockDemo.url}/demo/lines/${lineId}/switches/${name}`;
  return require('axios').put(url, { value: String(value) });
}
