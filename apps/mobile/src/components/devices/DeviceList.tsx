import { fullLineFinding, MINUTE, type DeviceEntry } from '@modem/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { useListInsets } from '@/components/Screen';
import { useDeviceList } from '@/hooks/devices/useDeviceList';
import type { DevicesState } from '@/hooks/devices/useDevices';
import { useThisPhone } from '@/hooks/devices/useThisPhone';
import { liveValue } from '@/services/line/claims';
import { space } from '@/theme';
import { DeviceListControls } from './DeviceListControls';
import { DeviceRow } from './DeviceRow';
import { DevicesNotice } from './DevicesNotice';
import { DevicesSummary } from './DevicesSummary';
import { TopUsers } from './TopUsers';

const CURRENT_MS = 5 * MINUTE;
/** The header takes most of the first screen. */
const FIRST_ROWS = 3;
const DRAWN_SCREENS = 4;

interface DeviceListProps {
  state: DevicesState;
  entries: DeviceEntry[];
}

export function DeviceList({ state, entries }: DeviceListProps): ReactElement {
  const { t } = useTranslation('devices');
  const [openedAt] = useState(Date.now);
  const list = useDeviceList(entries, state.directory.dataUpdatedAt > openedAt - CURRENT_MS);
  const scroller = useRef<FlatList<DeviceEntry>>(null);
  const searching = list.query !== '';
  const phoneMac = useThisPhone()?.mac ?? '';
  const [refreshing, setRefreshing] = useState(false);
  const metered = entries.some(({ record }) => record?.today);
  const verdict = liveValue(state.claims.verdict);
  const fullLine = verdict && fullLineFinding(verdict);
  const unreported =
    !metered && entries.every(({ reading }) => !reading || reading.rxBytes === null);

  useEffect(() => {
    if (searching) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searching]);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await state.refresh();
    list.resort();
    setRefreshing(false);
  }
  function showAll(): void {
    list.setQuery('');
    list.setFilter('all');
  }

  return (
    <FlatList
      ref={scroller}
      data={list.rows}
      keyExtractor={({ mac }) => mac}
      renderItem={({ item }) => (
        <DeviceRow entry={item} isThisPhone={item.macs.includes(phoneMac)} />
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={DRAWN_SCREENS}
      contentContainerStyle={useListInsets()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      ListHeaderComponent={
        <View style={styles.header}>
          <DevicesNotice state={state} />
          {/* While searching, the results need the room above the keyboard. */}
          {!searching && (
            <>
              <DevicesSummary entries={entries} fullLine={fullLine} />
              {metered && <TopUsers entries={entries} lineIsFull={fullLine !== null} />}
              {unreported && state.directory.isSuccess && (
                <Banner tone="neutral" message={t('notice.noBytes')} />
              )}
            </>
          )}
          <DeviceListControls entries={entries} list={list} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title={t(list.query ? 'noMatch.search' : `noMatch.${list.filter}`)}
          action={{ label: t('noMatch.showAll'), onPress: showAll }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingBottom: space.sm } });
