import { lanBlockObstacle, requestsOverlap, type DeviceEntry } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { canRemotely } from '@/services/line/routing';
import { confirm } from '@/stores/confirm.store';
import { useConnection, useRouteFacts } from '../modem/useConnection';
import { useOperation } from '../operations/useOperation';
import { useOperationAbility } from '../operations/useOperationAbility';
import { useTimers } from '../operations/useTimers';
import { useFormat } from '../useFormat';
import { useDeviceWords } from './useDeviceWords';
import { useThisPhone } from './useThisPhone';

export interface DeviceAccess {
  task: ReturnType<typeof useOperation>;
  /** When a pause ends. */
  endsAt: string | null;
  canSwitch: boolean;
  canPause: boolean;
  /** Why a button is disabled, in words. */
  refusal: string | null;
  block(pauseMinutes?: number): void;
  unblock(): void;
}

export function useDeviceAccess(entry: DeviceEntry): DeviceAccess {
  const { t } = useTranslation('devices');
  const name = useDeviceWords().name(entry);
  const format = useFormat();
  const phone = useThisPhone();
  const { atHome } = useConnection();
  const timers = useTimers();
  const { mac, macs } = entry;
  const request = {
    kind: 'block' as const,
    mac,
    aliases: macs.slice(1),
    name,
    blocked: !entry.blocked,
  };
  const task = useOperation((op) => requestsOverlap(op.request, request));
  const { allowed, reason, route } = useOperationAbility(request);
  const facts = useRouteFacts();
  const driver = facts.lanDriver;
  const remoteCan = canRemotely('block', facts);
  const onlyLan = route === 'local' && !remoteCan;
  const obstacle = onlyLan && !entry.blocked && lanBlockObstacle(entry.reading, driver);
  const free = allowed && !task.running && !task.starting;
  const timed = timers.canTime('block');
  const limit = obstacle || (allowed && !timed && !entry.blocked && 'no-timer');

  async function block(pauseMinutes?: number): Promise<void> {
    const action = pauseMinutes ? 'pause' : 'block';
    const isThisPhone = !!phone && macs.includes(phone.mac);
    const mayBeThisPhone = !phone && atHome && entry.online && entry.reading?.link !== 'cable';
    const warning = isThisPhone ? 'thisPhone' : mayBeThisPhone ? 'maybeThisPhone' : null;
    const agreed = await confirm({
      title: t(`access.ask.${action}`, { name: isThisPhone ? t('access.ask.you') : name }),
      message: [
        t(`access.effect.${action}`, { length: format.duration((pauseMinutes ?? 0) * 60) }),
        warning && t(`access.warn.${warning}`),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t(`access.${action}`),
      destructive: true,
    });
    if (agreed) await task.start({ ...request, blocked: true, pauseMinutes });
  }

  return {
    task,
    endsAt: macs.map(timers.endsAt).find(Boolean) ?? null,
    canSwitch: free && !obstacle,
    canPause: free && timed,
    refusal: task.running ? null : limit ? t(`access.cannot.${limit}`) : reason,
    block: (pauseMinutes) => void block(pauseMinutes),
    unblock: () => void task.start({ ...request, blocked: false }),
  };
}
