import { DEVICE_FILTERS, keepDeviceOrder, searchDevices, sortDevices } from '@modem/core';
import type { DeviceEntry, DeviceFilter, DeviceSort } from '@modem/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useDeviceWords } from './useDeviceWords';

export interface DeviceListState {
  rows: DeviceEntry[];
  query: string;
  setQuery(query: string): void;
  filter: DeviceFilter;
  setFilter(filter: DeviceFilter): void;
  sort: DeviceSort;
  setSort(sort: DeviceSort): void;
  /** Sorts again by the latest figures. */
  resort(): void;
}

/**
 * Rows keep their places while their figures change. They are sorted again only when the customer
 * asks, and once if the screen opened before the traffic figures were `current`.
 */
export function useDeviceList(entries: DeviceEntry[], current: boolean): DeviceListState {
  const words = useDeviceWords();
  const { name } = words;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<DeviceFilter>('all');
  const [sort, setSort] = useState<DeviceSort>('traffic');
  const [order, setOrder] = useState<{ basis: string; macs: string[] } | null>(null);

  const basis = `${sort} ${filter} ${current}`;
  const settled = order?.basis === basis ? order.macs : null;
  const ordered = useMemo(
    () => (settled ? keepDeviceOrder(entries, settled) : sortDevices(entries, sort, name)),
    [entries, settled, sort, name],
  );
  if (settled?.length !== ordered.length) setOrder({ basis, macs: ordered.map(({ mac }) => mac) });

  const wanted = useDeferredValue(query);
  const rows = useMemo(
    () => searchDevices(ordered.filter(DEVICE_FILTERS[filter]), wanted, words),
    [ordered, filter, wanted, words],
  );
  return { rows, query, setQuery, filter, setFilter, sort, setSort, resort: () => setOrder(null) };
}
