import {
  jointTraffic,
  toKbps,
  type DeviceEntry,
  type DeviceReading,
  type DeviceWording,
  type UsageWindow,
} from '@modem/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

export interface DeviceWords extends DeviceWording {
  /** In the modem's own unit: a percentage is never shown as dBm. */
  signal(reading: Pick<DeviceReading, 'rssiDbm' | 'signalPercent'>): string | null;
  /** The band, or "Cable". */
  link(reading: Pick<DeviceReading, 'link' | 'band'>): string | null;
  lastSeen(entry: DeviceEntry): string;
  bytes(bytes: number, atLeast: boolean): string;
  traffic(entry: DeviceEntry, window: UsageWindow): string | null;
  jointTraffic(entries: DeviceEntry[], window: UsageWindow): string | null;
}

export function useDeviceWords(): DeviceWords {
  const { t } = useTranslation('devices');
  const format = useFormat();
  return useMemo((): DeviceWords => {
    const hedged = (amount: string, atLeast = false): string =>
      atLeast ? t('atLeast', { amount }) : amount;
    function together(entries: DeviceEntry[], window: UsageWindow): string | null {
      const used = jointTraffic(entries, window);
      if (!used) return null;
      const { amount, atLeast } = used;
      return hedged(window === 'now' ? format.rate(toKbps(amount)) : format.bytes(amount), atLeast);
    }
    return {
      name({ name, type, record, mac }) {
        if (name) return name;
        if (record?.maker) return t(`byMaker.${type}`, { maker: record.maker });
        return `${t(type === 'other' ? 'unnamed' : `type.${type}`)} ${mac.slice(-5).toUpperCase()}`;
      },
      tags: ({ type }) => [t(`type.${type}`)],
      signal({ rssiDbm, signalPercent }) {
        if (rssiDbm !== null) return format.unit(rssiDbm, 'dBm', 0);
        return signalPercent === null ? null : format.percent(signalPercent);
      },
      link: ({ link, band }) => (band ? format.band(band) : link && t(`link.${link}`)),
      lastSeen: ({ record }) =>
        record?.lastSeenAt ? t('lastSeen', { ago: format.ago(record.lastSeenAt) }) : t('offline'),
      bytes: (bytes, atLeast) => hedged(format.bytes(bytes), atLeast),
      traffic: (entry, window) => together([entry], window),
      jointTraffic: together,
    };
  }, [t, format]);
}
