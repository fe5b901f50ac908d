import {
  DEVICE_FILTERS,
  DEVICE_SORTS,
  deviceTraffic,
  type DeviceEntry,
  type DeviceFilter,
} from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { PickerSheet } from '@/components/PickerSheet';
import { Text } from '@/components/Text';
import type { DeviceListState } from '@/hooks/devices/useDeviceList';
import { space } from '@/theme';
import { DeviceSearch } from './DeviceSearch';
import { PeriodChoice } from './PeriodChoice';

const FILTERS = Object.keys(DEVICE_FILTERS) as DeviceFilter[];

interface DeviceListControlsProps {
  entries: DeviceEntry[];
  list: DeviceListState;
}

export function DeviceListControls({ entries, list }: DeviceListControlsProps): ReactElement {
  const { t } = useTranslation('devices');
  const [sorting, setSorting] = useState(false);
  const sortName = t(`sort.${list.sort}`);
  const filters = FILTERS.filter(
    (filter) => filter === list.filter || entries.some(DEVICE_FILTERS[filter]),
  );
  const metered = entries.some(({ record }) => record?.today);
  const awaited = metered && entries.every((entry) => deviceTraffic(entry, list.window) === null);
  return (
    <View style={styles.controls}>
      <View style={styles.line}>
        <View style={styles.search}>
          <DeviceSearch query={list.query} onChange={list.setQuery} />
        </View>
        <Button
          variant="secondary"
          icon="sort"
          label={sortName}
          accessibilityLabel={`${t('sort.title')}: ${sortName}`}
          onPress={() => setSorting(true)}
        />
      </View>
      {metered && <PeriodChoice value={list.window} onChange={list.setWindow} />}
      {awaited && (
        <Text variant="caption" muted>
          {t('notice.unmeasured')}
        </Text>
      )}
      <Chips
        scroll
        label={t('filter.title')}
        options={filters.map((value) => ({
          value,
          label: `${t(`filter.${value}`)} ${list.found.filter(DEVICE_FILTERS[value]).length}`,
        }))}
        value={list.filter}
        onChange={list.setFilter}
      />
      <PickerSheet
        visible={sorting}
        title={t('sort.title')}
        options={DEVICE_SORTS.map((value) => ({
          value,
          label: t(`sort.${value}`),
          detail: t(`sort.detail.${value}`),
        }))}
        value={list.sort}
        onChange={(sort) => {
          list.setSort(sort);
          list.resort();
        }}
        onClose={() => setSorting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  search: { flexGrow: 1, flexBasis: 150 },
});
