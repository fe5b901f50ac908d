import type { Command } from '@modem/core';
import type { LanDriver, LanDriverOptions } from '../driver';
import { readParts } from '../shared/read-parts';
import { createBlocks } from './blocks';
import { Box } from './box';
import { carryOut, firmwareFailure, planFirmware, planRestart, readCapabilities } from './commands';
import { readDevices } from './devices';
import { createHomeLists } from './hosts';
import { createLineReader } from './line';
import { readModem } from './modem';
import { readNetworks, readPassphrases } from './networks';
import { readRepeaters } from './repeaters';
import { readUsb, readVoice } from './services';
import type { Call } from './soap';
import { readTraffic } from './traffic';
import { planWifi } from './wifi-writes';

/** AVM FRITZ!Box, over SOAP on the home network. */
export function createTr064Driver(options: LanDriverOptions): LanDriver {
  const box = new Box(options);
  const blocks = createBlocks(box, options.clock);
  const line = createLineReader(box);

  function plan(command: Command): Promise<Call[]> {
    switch (command.type) {
      case 'wifi':
        return planWifi(box, command, options.randomBytes);
      case 'restart':
        return planRestart(box);
      case 'firmware':
        return planFirmware(box);
      case 'block':
        return blocks.plan(command.mac, command.blocked);
    }
  }

  return {
    identify: () => box.identify(),
    capabilities: () => readCapabilities(box),
    async read(parts) {
      await box.describe();
      const lists = createHomeLists(box);
      const readers = {
        modem: () => readModem(box),
        line: line.read,
        traffic: () => readTraffic(box),
        networks: () => readNetworks(box),
        devices: async () => blocks.correct(await readDevices(box, lists)),
        repeaters: () => readRepeaters(lists),
        voice: () => readVoice(box),
        usb: () => readUsb(box),
      };
      return readParts(parts, readers, options.clock);
    },
    pulse: line.pulse,
    readPassphrases: () => readPassphrases(box),
    readBlocked: blocks.read,
    execute: (command) => carryOut(box, plan(command)),
    firmwareFailure: () => firmwareFailure(box),
    // Each call carries its own proof, so there is no session to end.
    close: () => Promise.resolve(),
  };
}
