import type { DeviceEntry } from '@modem/core';
import { base64, utf8 } from '@scure/base';
import { useTranslation } from 'react-i18next';
import { shareFile } from '@/services/platform/file-share';
import { toast } from '@/stores/toast.store';
import { asText, toCsv, type Cell } from '@/utils/csv';
import type { HouseholdState } from '../people/useHousehold';
import { useDeviceWords } from './useDeviceWords';

/** Shares devices as a CSV file. What the modem did not report is left empty. */
export function useDeviceExport({ ownerOf }: HouseholdState): (entries: DeviceEntry[]) => void {
  const { t } = useTranslation(['devices', 'common', 'people']);
  const words = useDeviceWords();
  const yesNo = (flag: boolean | null | undefined): Cell =>
    typeof flag === 'boolean' ? t(flag ? 'export.yes' : 'export.no') : null;

  const usage = (window: 'today' | 'month'): [string, (entry: DeviceEntry) => Cell][] => {
    const period = t(`window.${window}`);
    return [
      [t('export.down', { period }), ({ record }) => record?.[window]?.rxBytes],
      [t('export.up', { period }), ({ record }) => record?.[window]?.txBytes],
      [t('traffic.atLeast', { window: period }), ({ record }) => yesNo(record?.[window]?.atLeast)],
    ];
  };
  const columns: [heading: string, cell: (entry: DeviceEntry) => Cell][] = [
    [t('edit.name'), (entry) => asText(words.name(entry))],
    [t('edit.type'), ({ type }) => t(`type.${type}`)],
    [t('people:owner.label'), (entry) => asText(ownerOf(entry)?.name)],
    [t('edit.room'), ({ room }) => asText(room?.name)],
    [t('facts.mac'), ({ macs }) => macs.join(' ').toUpperCase()],
    [t('facts.ip'), ({ reading }) => reading?.ip],
    [t('facts.maker'), ({ record }) => record?.maker],
    [t('online'), ({ online }) => yesNo(online)],
    [t('facts.link'), ({ reading }) => reading && words.link(reading)],
    [`${t('signal')} (dBm)`, ({ reading }) => reading?.rssiDbm],
    [`${t('signal')} (%)`, ({ reading }) => reading?.signalPercent],
    [t('badge.blocked'), ({ blocked, reading }) => yesNo(blocked || reading?.blocked)],
    ...usage('today'),
    ...usage('month'),
    [t('facts.firstSeen'), ({ record }) => record?.firstSeenAt],
    [t('export.lastSeen'), ({ record }) => record?.lastSeenAt],
  ];

  return (entries) => {
    const rows = entries.map((entry) => columns.map(([, cell]) => cell(entry)));
    const text = toCsv([columns.map(([heading]) => heading), ...rows]);
    shareFile('csv', base64.encode(utf8.decode(text)), 'devices.csv', t('export.action')).catch(
      () => toast(t('common:shareFailed'), 'bad'),
    );
  };
}
