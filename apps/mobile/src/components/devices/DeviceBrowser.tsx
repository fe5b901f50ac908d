import { fullLineFinding, MINUTE, type DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Claimed } from '@/components/connection/Claimed';
import { IconButton } from '@/components/IconButton';
import { PeopleStrip } from '@/components/people/PeopleStrip';
import { Screen } from '@/components/Screen';
import { useDeviceExport } from '@/hooks/devices/useDeviceExport';
import { useDeviceList } from '@/hooks/devices/useDeviceList';
import type { DevicesState } from '@/hooks/devices/useDevices';
import { useSelection } from '@/hooks/devices/useSelection';
import { useHousehold } from '@/hooks/people/useHousehold';
import { liveValue } from '@/services/line/claims';
import { space } from '@/theme';
import { DeviceList } from './DeviceList';
import { DeviceListControls } from './DeviceListControls';
import { DevicesNotice } from './DevicesNotice';
import { DevicesSummary } from './DevicesSummary';
import { SelectionBar } from './SelectionBar';

const CURRENT_MS = 5 * MINUTE;
const ABOVE_LIST = { paddingHorizontal: space.md, paddingBottom: space.sm };

interface DeviceBrowserProps {
  state: DevicesState;
  entries: DeviceEntry[];
}

/** The Devices screen, once there are some. */
export function DeviceBrowser({ state, entries }: DeviceBrowserProps): ReactElement {
  const { t } = useTranslation('devices');
  const { claims, directory } = state;
  const home = useHousehold();
  const selection = useSelection();
  const exportCsv = useDeviceExport(home);
  const [openedAt] = useState(Date.now);
  const verdict = liveValue(claims.verdict);
  const fullLine = verdict && fullLineFinding(verdict);
  const list = useDeviceList(entries, {
    current: directory.dataUpdatedAt > openedAt - CURRENT_MS,
    usualWindow: fullLine ? 'now' : 'today',
    ownerOf: home.ownerOf,
  });
  const unreported = entries.every(
    ({ reading, record }) => !record?.today && (reading?.rxBytes ?? null) === null,
  );
  const chosen = selection.macs;
  const finish = (): void => selection.set(null);

  async function refresh(): Promise<void> {
    await Promise.all([state.refresh(), home.refresh()]);
    list.resort();
  }

  const actions = chosen ? (
    <Button compact variant="ghost" label={t('select.done')} onPress={finish} />
  ) : (
    <>
      <IconButton icon="checklist" label={t('select.start')} onPress={() => selection.set([])} />
      <IconButton
        icon="file-download"
        label={t('export.action')}
        disabled={list.rows.length === 0}
        onPress={() => exportCsv(list.rows)}
      />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions} scroll={false}>
      <Claimed claim={claims.devices} ageStyle={ABOVE_LIST}>
        {chosen && (
          <SelectionBar
            entries={entries.filter(({ mac }) => chosen.includes(mac))}
            home={home}
            onSelectAll={() =>
              selection.set([...new Set([...chosen, ...list.rows.map(({ mac }) => mac)])])
            }
            onDone={finish}
          />
        )}
        <DeviceList list={list} home={home} selection={selection} onRefresh={refresh}>
          <DevicesNotice state={state} />
          {/* Results need the room above the keyboard, and a selection that of its bar. */}
          {!list.query && !chosen && (
            <>
              <DevicesSummary entries={entries} fullLine={fullLine} />
              <PeopleStrip entries={entries} home={home} />
              {unreported && directory.isSuccess && (
                <Banner tone="neutral" message={t('notice.noBytes')} />
              )}
            </>
          )}
          <DeviceListControls entries={entries} list={list} />
        </DeviceList>
      </Claimed>
    </Screen>
  );
}
