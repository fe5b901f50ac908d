import { child, rootOf, type ParameterNode } from '@modem/drivers/tr069';
import type { Home } from '../../home/home';
import { AccessList } from './access-list';
import { INVALID_ARGUMENTS, REQUEST_DENIED, RESOURCES_EXCEEDED, type Cpe } from './cpe';
import { createDiagnostics } from './diagnostics';
import { toTree, type Change, type Setter } from './parameters';
import { routerTable } from './router-objects';
import { tr098Parameters } from './tr098';
import { tr181Parameters } from './tr181';

export function createHomeCpe(home: Home, dataModel?: 'TR-181' | 'TR-098'): Cpe {
  const accessList = new AccessList(home);
  const modem = { home, accessList, diagnostics: createDiagnostics(home) };
  const isTr098 = (): boolean =>
    dataModel ? dataModel === 'TR-098' : home.modem().dataModel === 'tr098';
  const tree = (): ParameterNode => toTree((isTr098() ? tr098Parameters : tr181Parameters)(modem));

  return {
    identity() {
      const { manufacturer, oui, productClass, serial } = home.modem();
      return {
        _Manufacturer: manufacturer,
        _OUI: oui,
        _ProductClass: productClass,
        _SerialNumber: serial,
      };
    },
    reachable: () => home.acsReachable(),
    takesCalls: () => !home.hasFault('cannot-be-woken'),
    bootedAt: () => home.modem().bootedAt,
    tree,
    set(assignments) {
      const root = rootOf(tree());
      const change: Change = { wifi: new Map(), steps: [], starts: [] };
      for (const [parameter, value] of assignments) {
        const setter = child(root, parameter)?.node._setter as Setter | undefined;
        if (!setter?.(value, change)) return { code: INVALID_ARGUMENTS, parameter };
      }
      for (const [band, settings] of change.wifi) home.setWifi(band, settings);
      for (const step of [...change.steps, ...change.starts]) step();
      accessList.enforce();
      return undefined;
    },
    addRow(path) {
      const table = routerTable(path);
      if (table) return home.router.add(table);
      if (accessList.size >= (home.spec.modem.maxBlocks ?? Infinity))
        return { code: RESOURCES_EXCEEDED };
      return accessList.add({ mac: '', policy: isTr098() ? 'Deny' : 'Allow', enabled: false });
    },
    deleteRow(row) {
      const [table, instance] = [routerTable(row), Number(row.split('.').at(-1))];
      if (table) home.router.change(() => home.router.tables[table].delete(instance));
      else accessList.delete(instance);
    },
    reboot: () => home.reboot(),
    install: (version) => (home.updateFirmware(version) ? undefined : { code: REQUEST_DENIED }),
    installFailed: () => home.modem().update === 'failed',
  };
}
