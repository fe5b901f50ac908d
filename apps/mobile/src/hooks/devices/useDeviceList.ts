import { DEVICE_FILTERS, keepDeviceOrder, searchDevices, sortDevices } from '@modem/core';
import type { DeviceEntry, DeviceFilter, DeviceSort, UsageWindow } from '@modem/core';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import type { HouseholdState } from '../people/useHousehold';
import { useDeviceWords } from './useDeviceWords';

export interface DeviceListState {
  /** What the search finds, whatever the filter. */
  found: DeviceEntry[];
  rows: DeviceEntry[];
  query: string;
  setQuery(query: string): void;
  filter: DeviceFilter;
  setFilter(filter: DeviceFilter): void;
  sort: DeviceSort;
  setSort(sort: DeviceSort): void;
  window: UsageWindow;
  setWindow(window: UsageWindow): void;
  /** Sorts again by the latest figures. */
  resort(): void;
}

interface DeviceListOptions {
  /** The traffic figures are recent. */
  current: boolean;
  /** The period to show until the customer chooses one. */
  usualWindow: UsageWindow;
  ownerOf: HouseholdState['ownerOf'];
}

const isFilter = (text: string): text is DeviceFilter => Object.keys(DEVICE_FILTERS).includes(text);

/**
 * Rows keep their places while their figures change. They are sorted again only when the customer
 * asks, and once if the screen opened before the traffic figures were `current`.
 */
export function useDeviceList(
  entries: DeviceEntry[],
  { current, usualWindow, ownerOf }: DeviceListOptions,
): DeviceListState {
  const words = useDeviceWords();
  const { filter: linked = '' } = useLocalSearchParams<{ filter?: string }>();
  const [query, setQuery] = useState('');
  const [choice, setChoice] = useState<{ filter: DeviceFilter; linked: string }>();
  const [sort, setSort] = useState<DeviceSort>('traffic');
  const [chosenWindow, setWindow] = useState<UsageWindow>();
  const [order, setOrder] = useState<{ basis: string; macs: string[] } | null>(null);
  const filter = choice?.linked === linked ? choice.filter : isFilter(linked) ? linked : 'all';
  const window = chosenWindow ?? usualWindow;

  const basis = `${sort} ${filter} ${window} ${current}`;
  const settled = order?.basis === basis ? order.macs : null;
  const ordered = useMemo(
    () =>
      settled ? keepDeviceOrder(entries, settled) : sortDevices(entries, sort, words.name, window),
    [entries, settled, sort, words, window],
  );
  if (settled?.length !== ordered.length) setOrder({ basis, macs: ordered.map(({ mac }) => mac) });

  const found = searchDevices(ordered, useDeferredValue(query), {
    name: words.name,
    tags: (entry) => [...words.tags(entry), ownerOf(entry)?.name],
  });
  return {
    found,
    rows: found.filter(DEVICE_FILTERS[filter]),
    query,
    setQuery,
    filter,
    setFilter: (chosen) => setChoice({ filter: chosen, linked }),
    sort,
    setSort,
    window,
    setWindow,
    resort: () => setOrder(null),
  };
}
