import { deviceTraffic, topDeviceUsers, type DeviceEntry, type UsageWindow } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { RankBars } from '@/components/charts/RankBars';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { openDevice } from './open-device';

const WINDOWS: UsageWindow[] = ['now', 'today', 'month'];
const SHOWN = 4;

interface TopUsersProps {
  entries: DeviceEntry[];
  lineIsFull: boolean;
}

export function TopUsers({ entries, lineIsFull }: TopUsersProps): ReactElement {
  const { t } = useTranslation('devices');
  const words = useDeviceWords();
  const [chosen, setWindow] = useState<UsageWindow>();
  const window = chosen ?? (lineIsFull ? 'now' : 'today');
  const top = topDeviceUsers(entries, window, SHOWN);
  const measured = entries.some((entry) => deviceTraffic(entry, window) !== null);

  return (
    <Card title={t('top.title')} icon="leaderboard" collapseId="top-users">
      <Segmented
        label={t('period')}
        options={WINDOWS.map((value) => ({ value, label: t(`window.${value}`) }))}
        value={window}
        onChange={setWindow}
      />
      {top.length === 0 ? (
        <Text muted>{t(measured ? 'top.none' : 'top.unmeasured')}</Text>
      ) : (
        <RankBars
          label={t('top.title')}
          items={top.map((entry) => ({
            key: entry.mac,
            label: words.name(entry),
            value: deviceTraffic(entry, window) ?? 0,
            valueLabel: words.traffic(entry, window) ?? undefined,
            onPress: () => openDevice(entry.mac),
          }))}
        />
      )}
    </Card>
  );
}
