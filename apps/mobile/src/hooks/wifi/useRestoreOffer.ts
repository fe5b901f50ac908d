import {
  backupToOffer,
  sameSerial,
  serialsDiffer,
  wifiRoutes,
  type WifiBackupSummary,
} from '@modem/core';
import { useEffect } from 'react';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useLineQuery } from '../useLineQuery';
import { store, useStored } from '../useStored';

/** Serial numbers: the last modem that needed no restore, and one whose offer was declined. */
interface Modems {
  settled?: string;
  declined?: string;
}

const storageName = (lineId: string): string => `restore-offer.${lineId}`;

const remember = (lineId: string, modems: Modems): void => store(storageName(lineId), modems);

export interface RestoreOfferState {
  backup: WifiBackupSummary | null;
  decline(): void;
}

/** Unless `eager`, it asks the backend only once this phone has seen the modem change. */
export function useRestoreOffer(eager: boolean): RestoreOfferState {
  const { id } = useLine();
  const serial = useSnapshot().snapshot?.modem?.serial ?? undefined;
  const modems = useStored<Modems>(storageName(id));
  const open = modems !== undefined && !!serial && !sameSerial(modems?.declined, serial);
  const replaced = open && serialsDiffer(modems?.settled, serial);
  const { data, dataUpdatedAt, refetch } = useLineQuery(wifiRoutes.backups, {
    persist: true,
    enabled: eager,
  });
  const backup = open ? backupToOffer(data ?? [], serial, dataUpdatedAt) : null;

  const firstSight = open && !modems?.settled;
  useEffect(() => {
    if (firstSight) remember(id, { settled: serial });
  }, [id, serial, firstSight]);

  // A list from before the swap lacks the backup that was taken at it.
  const offered = backup?.id;
  useEffect(() => {
    if (!replaced) return;
    void refetch({ cancelRefetch: false }).then((answer) => {
      if (answer.isSuccess && !backupToOffer(answer.data, serial, answer.dataUpdatedAt))
        remember(id, { settled: serial });
    });
  }, [id, serial, replaced, offered, refetch]);

  return { backup, decline: () => remember(id, { settled: serial, declined: serial }) };
}
