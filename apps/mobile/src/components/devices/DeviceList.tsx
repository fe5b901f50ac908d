import { deviceTraffic, type DeviceEntry } from '@modem/core';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useListInsets } from '@/components/Screen';
import type { DeviceListState } from '@/hooks/devices/useDeviceList';
import type { Selection } from '@/hooks/devices/useSelection';
import { useThisPhone } from '@/hooks/devices/useThisPhone';
import { useAccessWords } from '@/hooks/people/useAccessWords';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { space } from '@/theme';
import { DeviceRow } from './DeviceRow';

/** What fits under the header on the first screen. */
const FIRST_ROWS = 5;
const DRAWN_SCREENS = 3;

interface DeviceListProps {
  list: DeviceListState;
  home: HouseholdState;
  selection: Selection;
  onRefresh(): Promise<void>;
  /** Above the rows, and scrolling with them. */
  children: ReactNode;
}

export function DeviceList({
  list,
  home,
  selection,
  onRefresh,
  children,
}: DeviceListProps): ReactElement {
  const { t } = useTranslation('devices');
  const words = useAccessWords(home);
  const scroller = useRef<FlatList<DeviceEntry>>(null);
  const searching = list.query !== '';
  const phoneMac = useThisPhone()?.mac ?? '';
  const [refreshing, setRefreshing] = useState(false);
  const used = (entry: DeviceEntry): number => deviceTraffic(entry, list.window) ?? 0;
  const most = Math.max(1, ...list.rows.map(used));

  useEffect(() => {
    if (searching) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searching]);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }
  function showAll(): void {
    list.setQuery('');
    list.setFilter('all');
  }
  function drawRow({ item }: { item: DeviceEntry }): ReactElement {
    const status = home.statusOf(item);
    const standing = status && words.standing(status);
    return (
      <DeviceRow
        entry={item}
        isThisPhone={item.macs.includes(phoneMac)}
        owner={home.ownerOf(item)?.name}
        rule={standing?.brief}
        ruleTone={standing?.tone}
        window={list.window}
        share={Math.round((100 * used(item)) / most)}
        selected={selection.macs?.includes(item.mac)}
        onToggle={selection.toggle}
      />
    );
  }

  return (
    <FlatList
      ref={scroller}
      data={list.rows}
      keyExtractor={({ mac }) => mac}
      renderItem={drawRow}
      initialNumToRender={FIRST_ROWS}
      windowSize={DRAWN_SCREENS}
      contentContainerStyle={useListInsets()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      refreshing={refreshing}
      onRefresh={refresh}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title={t(searching ? 'noMatch.search' : `noMatch.${list.filter}`)}
          action={{ label: t('noMatch.showAll'), onPress: showAll }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.gap, paddingBottom: space.xs } });
