import { findPin, type FloorPlan, type PinTarget, type PlanPoint } from '@modem/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../modem/useSnapshot';
import { useRepeaterName } from '../repeaters/useRepeaterName';

export interface AccessPoint extends PinTarget {
  kind: 'modem' | 'repeater';
  name: string;
  online: boolean;
  /** Null until it is placed. */
  at: PlanPoint | null;
}

/** The modem, then the repeaters that it lists now. */
export function useAccessPoints({ pins }: FloorPlan): AccessPoint[] {
  const { t } = useTranslation(['floor-plan', 'common']);
  const nameOf = useRepeaterName();
  const repeaters = useSnapshot().snapshot?.repeaters;
  return useMemo(() => {
    const all: Omit<AccessPoint, 'at'>[] = [
      { kind: 'modem', id: '', name: t('common:modem'), online: true },
    ];
    for (const repeater of repeaters ?? []) {
      const { id, online } = repeater;
      all.push({ kind: 'repeater', id, name: nameOf(repeater), online: online !== false });
    }
    return all.map((point) => ({ ...point, at: findPin(pins, point) ?? null }));
  }, [pins, repeaters, nameOf, t]);
}

export const placedPoints = (points: AccessPoint[]): (AccessPoint & { at: PlanPoint })[] =>
  points.flatMap(({ at, ...point }) => (at ? { ...point, at } : []));

/** Where the Wi-Fi comes from. */
export const wifiSources = (points: Pick<AccessPoint, 'at' | 'online'>[]): PlanPoint[] =>
  points.flatMap(({ at, online }) => (online && at) || []);
