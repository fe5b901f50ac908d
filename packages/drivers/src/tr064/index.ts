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
import { changeSetting, readSettings, reconnect } from './settings';
import { readTraffic } from './traffic';
import { planWifi } from './wifi-writes';

/** AVM FRITZ!Box, over SOAP on the home network. */
export function createTr064Driver(options: LanDriverOptions): LanDriver {
  const box = new Box(options);
  const blocks = createBlocks(box, options.clock);
  const line = createLineReader(box);

  function execute(command: Command): Promise<void> {
    switch (command.type) {
      case 'wifi':
        return carryOut(box, planWifi(box, command, options.randomBytes));
      case 'restart':
        return carryOut(box, planRestart(box));
      case 'firmware':
        return carryOut(box, planFirmware(box));
      case 'block':
        return carryOut(box, blocks.plan(command.mac, command.blocked));
      case 'setting':
        return changeSetting(box, command.edit);
      case 'reconnect':
        return reconnect(box);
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
    readSettings: () => readSettings(box),
    readPassphrases: () => readPassphrases(box),
    readBlocked: blocks.read,
    execute,
    firmwareFailure: () => firmwareFailure(box),
    // Each call carries its own proof, so there is no session to end.
    close: () => Promise.resolve(),
  };
}
