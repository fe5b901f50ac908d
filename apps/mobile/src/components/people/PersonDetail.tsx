import {
  belongsTo,
  MAX_SCHEDULES,
  sortDevices,
  USAGE_WINDOWS,
  type WeeklyPause,
} from '@modem/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { openDevice } from '@/components/devices/open-device';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useAccessWords } from '@/hooks/people/useAccessWords';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';
import { confirm } from '@/stores/confirm.store';
import { UNKNOWN } from '@/utils/format';
import { Cautions } from './Cautions';
import { ChooseDevicesSheet } from './ChooseDevicesSheet';
import { PersonSheet } from './PersonSheet';
import { PersonStanding, type PersonProps } from './PersonStanding';
import { ScheduleSheet } from './ScheduleSheet';

export function PersonDetail(props: PersonProps): ReactElement {
  const { t } = useTranslation(['people', 'devices', 'common']);
  const { person, entries, home } = props;
  const { schedules } = person;
  const deviceWords = useDeviceWords();
  const words = useAccessWords(home);
  const changes = usePeopleChanges();
  /** A number is a schedule's place in the list. */
  const [sheet, setSheet] = useState<'pause' | 'devices' | number>();
  const close = (): void => setSheet(undefined);
  const own = sortDevices(
    entries.filter((entry) => belongsTo(entry, person)),
    'traffic',
    deviceWords.name,
  );
  const offered = !home.household?.obstacle;

  function saveSchedule(place: number, schedule: WeeklyPause | null): Promise<unknown> {
    const changed = [
      ...schedules.slice(0, place),
      ...(schedule ? [schedule] : []),
      ...schedules.slice(place + 1),
    ];
    return changes.save(person.id, { ...person, schedules: changed });
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('remove.question', { name: person.name }),
      message: t('remove.effect'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed)
      await changes
        .remove(person.id)
        .then(() => router.dismissTo('/modem/people'), changes.showError);
  }

  return (
    <>
      <Card>
        <PersonStanding {...props} />
        {offered && person.macs.length > 0 && (
          <Button
            icon="pause"
            variant={person.hold ? 'ghost' : 'primary'}
            label={t(person.hold ? 'pause.change' : 'devices:access.pause')}
            disabled={!home.current}
            onPress={() => setSheet('pause')}
          />
        )}
      </Card>
      <Group title={t('devices.title')}>
        {own.map((entry) => {
          const status = home.statusOf(entry);
          const today = deviceWords.traffic(entry, 'today');
          return (
            <Row
              key={entry.mac}
              title={deviceWords.name(entry)}
              subtitle={[
                status && words.standing(status).brief,
                today && t('devices:usedToday', { amount: today }),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => openDevice(entry.mac)}
            />
          );
        })}
        <Row
          icon="checklist"
          title={t('devices.choose')}
          disabled={!home.current}
          onPress={() => setSheet('devices')}
        />
      </Group>
      {(offered || schedules.length > 0) && (
        <Group
          title={t('schedule.title')}
          footer={t('schedule.zone', { zone: home.household?.timeZone })}
        >
          {schedules.map(({ days, from, to }, place) => (
            <Row
              key={place}
              icon="bedtime"
              title={`${from} – ${to}`}
              subtitle={words.days(days)}
              disabled={!home.current}
              onPress={() => setSheet(place)}
            />
          ))}
          {offered && schedules.length < MAX_SCHEDULES && (
            <Row
              icon="add"
              title={t('schedule.add')}
              disabled={!home.current}
              onPress={() => setSheet(schedules.length)}
            />
          )}
        </Group>
      )}
      {own.some(({ record }) => record?.today) && (
        <Group title={t('use')}>
          {USAGE_WINDOWS.map((window) => (
            <Row
              key={window}
              title={t(`devices:window.${window}`)}
              value={deviceWords.jointTraffic(own, window) ?? UNKNOWN}
            />
          ))}
        </Group>
      )}
      <Button
        variant="ghost"
        label={t('remove.action')}
        disabled={!home.current || changes.busy}
        onPress={() => void remove()}
      />
      {sheet === 'pause' && <PersonSheet {...props} onClose={close} />}
      {sheet === 'devices' && <ChooseDevicesSheet {...props} onClose={close} />}
      {typeof sheet === 'number' && (
        <ScheduleSheet
          schedule={schedules[sheet]}
          words={words}
          cautions={<Cautions entries={own} home={home} />}
          onSave={(schedule) => saveSchedule(sheet, schedule)}
          onClose={close}
        />
      )}
    </>
  );
}
