import {
  blockLimits,
  lanBlockObstacle,
  requestsOverlap,
  type BlockRequest,
  type DeviceEntry,
} from '@modem/core';
import { useTranslation } from 'react-i18next';
import { canRemotely } from '@/services/line/routing';
import { confirm } from '@/stores/confirm.store';
import { useConnection, useRouteFacts } from '../modem/useConnection';
import { useOperation } from '../operations/useOperation';
import { useOperationAbility } from '../operations/useOperationAbility';
import { useAccessWords } from '../people/useAccessWords';
import type { HouseholdState } from '../people/useHousehold';
import { usePeopleChanges } from '../people/usePeopleChanges';
import { useDeviceWords } from './useDeviceWords';
import { useThisPhone } from './useThisPhone';

export interface DeviceAccess {
  task: ReturnType<typeof useOperation>;
  /** What to call the devices together. */
  name: string;
  canBlock: boolean;
  canUnblock: boolean;
  canPause: boolean;
  /** Why a button is disabled, in words. */
  refusal: string | null;
  /** Asks first. True once the block is on its way. */
  block(): Promise<boolean>;
  unblock(): void;
  resume(): void;
}

/** Blocks, unblocks and resumes one device or several. */
export function useDeviceAccess(entries: DeviceEntry[], home: HouseholdState): DeviceAccess {
  const { t } = useTranslation(['devices', 'people']);
  const words = useDeviceWords();
  const rules = useAccessWords(home);
  const { busy, setDevices, showError } = usePeopleChanges();
  const phone = useThisPhone();
  const { atHome } = useConnection();
  const facts = useRouteFacts();
  const name =
    entries.length === 1 ? words.name(entries[0]!) : t('select.devices', { count: entries.length });

  function requestFor(devices: DeviceEntry[], blocked: boolean): BlockRequest {
    const [mac = '', ...aliases] = devices.flatMap((entry) => entry.macs);
    return { kind: 'block' as const, mac, aliases, name, blocked };
  }
  const whole = requestFor(entries, true);
  const task = useOperation((op) => op.origin === 'customer' && requestsOverlap(op.request, whole));
  const { allowed, reason, route, wait } = useOperationAbility(whole);
  const free = entries.length > 0 && allowed && !task.running && !task.starting && !busy;

  const cabled = home.household ? blockLimits(home.household, entries).cabled : [];
  function obstacleOf(entry: DeviceEntry): 'no-address' | 'wifi-only' | null {
    const onLan = route === 'local' ? lanBlockObstacle(entry.reading, facts.lanDriver) : null;
    if (route === 'local' && (!onLan || !canRemotely('block', facts))) return onLan;
    return cabled.includes(entry) ? 'wifi-only' : null;
  }
  const reachable = entries.filter((entry) => !obstacleOf(entry));
  const obstacle = entries.map((entry) => !entry.blocked && obstacleOf(entry)).find(Boolean);

  async function block(): Promise<boolean> {
    const isThisPhone = reachable.some(({ macs }) => macs.includes(phone?.mac ?? ''));
    const mayBeThisPhone =
      !phone &&
      atHome &&
      reachable.some(({ online, reading }) => online && reading?.link !== 'cable');
    const warning = isThisPhone ? 'thisPhone' : mayBeThisPhone ? 'maybeThisPhone' : null;
    const alone = isThisPhone && entries.length === 1;
    const room = home.household ? blockLimits(home.household, reachable).room : null;
    const agreed = await confirm({
      title: t('access.ask.block', { name: alone ? t('access.ask.you') : name }),
      message: [
        t('access.effect', { count: reachable.length }),
        obstacle && t(`access.cannot.${obstacle}`),
        room !== null && t('people:caution.room', { count: room }),
        warning && t(`access.warn.${warning}`),
        wait,
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('access.block'),
      destructive: true,
    });
    return agreed && (await task.start(requestFor(reachable, true))) !== null;
  }

  const macs = entries.map(({ mac }) => mac);
  // Where the backend holds the block, only it knows whether a pause must stay beneath it.
  const ruled =
    home.current &&
    entries.every((entry) => home.holdOf(entry)?.reason === 'block') &&
    entries.some((entry) => home.ownerOf(entry)?.hold || home.statusOf(entry)?.state !== 'held');

  return {
    task,
    name,
    canBlock: free && reachable.length > 0,
    canUnblock: free || (ruled && !busy),
    canPause: home.current && !rules.obstacle && !busy && cabled.length < entries.length,
    refusal: task.running
      ? null
      : obstacle
        ? t(`access.cannot.${obstacle}`)
        : (reason ?? rules.obstacle),
    block,
    unblock: () =>
      void (ruled
        ? setDevices({ macs, blocked: false }).catch(showError)
        : task.start(requestFor(entries, false))),
    resume: () => void setDevices({ macs, pause: null }).catch(showError),
  };
}
