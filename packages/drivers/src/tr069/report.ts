import type { DeviceReport } from '@modem/core';
import { redactJson } from '../report/redact';
import { createStandIns } from '../report/stand-ins';
import type { ParameterNode } from './tree';

/** A TR-069 modem's report is its parameters. */
export const toDeviceReport = (device: ParameterNode): DeviceReport => ({
  modemReport: 1,
  driver: 'tr069',
  device: redactJson(device, '', createStandIns()) as ParameterNode,
});
