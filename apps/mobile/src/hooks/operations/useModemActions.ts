import {
  FIRMWARE_MIN_BATTERY,
  firmwareOnOffer,
  takesModemDown,
  type FirmwareOffer,
} from '@modem/core';
import { getBatteryLevelAsync } from 'expo-battery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inBackground } from '@/services/backend/errors';
import { allowNotifications } from '@/services/backend/notifications';
import { routeForRequest } from '@/services/line/routing';
import { confirm } from '@/stores/confirm.store';
import { useSnapshot } from '../modem/useSnapshot';
import { useOperation, type OperationControl } from './useOperation';
import { useOperationAbility, type OperationAbility } from './useOperationAbility';
import { useOperationStatus } from './useOperationStatus';
import { useRouteFacts } from '../modem/useConnection';

export interface ModemActionsState extends Pick<
  OperationControl,
  'operation' | 'running' | 'starting' | 'error' | 'dismiss'
> {
  /** Undefined while nothing says whether there is one. */
  offer: FirmwareOffer | null | undefined;
  canRestart: OperationAbility;
  canUpdate: OperationAbility;
  restart(): Promise<void>;
  update(): Promise<void>;
  /** Asks and checks as the first time did. */
  retry(): void;
  canRetry: boolean;
}

const askToNotify = (): void => inBackground(allowNotifications(), 'allow notifications');

function useFirmwareOffer(): FirmwareOffer | null | undefined {
  const installed = useSnapshot().snapshot?.modem?.firmware;
  const listed = useOperationStatus()?.firmware;
  const facts = useRouteFacts();
  const version = facts.foundFirmware;
  const atHand = version && routeForRequest({ kind: 'firmware', version }, facts) === 'local';
  return firmwareOnOffer(installed, listed, atHand ? version : undefined);
}

export function useModemActions(): ModemActionsState {
  const { t } = useTranslation('operations');
  const { start, ...control } = useOperation(({ request }) => takesModemDown(request));
  const offer = useFirmwareOffer();
  const canRestart = useOperationAbility({ kind: 'restart' });
  const [batteryLow, setBatteryLow] = useState(false);

  async function hasBattery(): Promise<boolean> {
    // A device that does not report its level gives -1. Levels are floats, so 20% can be 0.1999.
    const level = Math.round((await getBatteryLevelAsync()) * 100) / 100;
    const low = level >= 0 && level < FIRMWARE_MIN_BATTERY;
    setBatteryLow(low);
    return !low;
  }

  async function restart(): Promise<void> {
    setBatteryLow(false);
    const agreed = await confirm({
      title: t('actions.confirmRestart.title'),
      message: [t('actions.confirmRestart.message'), canRestart.wait].filter(Boolean).join('\n\n'),
      confirmLabel: t('actions.restart'),
    });
    if (agreed && (await start({ kind: 'restart' }))) askToNotify();
  }

  async function update(): Promise<void> {
    if (!offer || !(await hasBattery())) return;
    const { version, notes } = offer;
    const agreed = await confirm({
      title: t('actions.confirmUpdate.title', { version }),
      message: [t('actions.confirmUpdate.message'), notes].filter(Boolean).join('\n\n'),
      confirmLabel: t('actions.confirmUpdate.confirm'),
    });
    if (agreed && (await start({ kind: 'firmware', version }))) askToNotify();
  }

  const canUpdate = useOperationAbility({ kind: 'firmware', version: offer?.version ?? '' });
  const wasUpdate = control.operation?.request.kind === 'firmware';

  const percent = FIRMWARE_MIN_BATTERY * 100;
  return {
    ...control,
    error: batteryLow ? t('actions.battery', { percent }) : control.error,
    offer,
    canRestart,
    canUpdate,
    restart,
    update,
    retry: () => void (wasUpdate ? update() : restart()),
    canRetry: wasUpdate ? !!offer && canUpdate.allowed : canRestart.allowed,
  };
}
