import { GUEST_HOURS, MODEM_GUEST_HOURS, type Network, type WifiChange } from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerRow } from '@/components/PickerRow';
import { Row } from '@/components/Row';
import { Lead } from '@/components/Lead';
import { Text } from '@/components/Text';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import { useTimers } from '@/hooks/operations/useTimers';
import { useFormat } from '@/hooks/useFormat';
import { useGuestEnd, useSecondsUntil } from '@/hooks/wifi/useGuestTime';
import type { WifiChangeControl, WifiRequest } from '@/hooks/wifi/useWifiChange';

const { min, max } = GUEST_HOURS;
const HOURS = Array.from({ length: max - min + 1 }, (_, index) => min + index);

const limitRequest = (limitHours: WifiChange['limitHours']): WifiRequest => ({
  kind: 'wifi',
  changes: [{ band: 'guest', limitHours }],
});

const clockFace = (seconds: number): string =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part, index) => String(Math.floor(part)).padStart(index ? 2 : 1, '0'))
    .join(':');

/** The guest network's state in a sentence, with the time that it has left. */
export function GuestStatus({ network }: { network: Network }): ReactElement {
  const { t } = useTranslation('wifi');
  const endsAt = useGuestEnd(network);
  if (endsAt) return <Countdown endsAt={endsAt} />;
  if (network.enabled === null) {
    return <Lead title={t('guest.title')} detail={t('summary.unknown.detail')} />;
  }
  if (network.enabled && network.limitHours) {
    const detail = t('guest.ownLimit.detail', { count: network.limitHours });
    return <Lead title={t('guest.on.title')} detail={detail} />;
  }
  const state = network.enabled ? 'on' : 'off';
  return <Lead title={t(`guest.${state}.title`)} detail={t(`guest.${state}.detail`)} />;
}

function Countdown({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation('wifi');
  const format = useFormat();
  const left = useSecondsUntil(endsAt);
  return (
    <View>
      <Text variant="lead">{t(left ? 'guest.on.title' : 'guest.ending.title')}</Text>
      {left > 0 && (
        <Text variant="display" tone="accent" role="timer" style={styles.figures}>
          {clockFace(left)}
        </Text>
      )}
      <Text muted>
        {left ? t('guest.endsAt', { time: format.dateTime(endsAt) }) : t('guest.ending.detail')}
      </Text>
    </View>
  );
}

/** On the Wi-Fi screen: when the guest network ends, and the way to its own screen. */
export function GuestLink({ network }: { network: Network }): ReactElement {
  const { t } = useTranslation('wifi');
  const format = useFormat();
  const endsAt = useGuestEnd(network);
  return (
    <Row
      icon="timer"
      title={t('guest.options')}
      subtitle={endsAt ? t('guest.until', { time: format.dateTime(endsAt) }) : undefined}
      href="/modem/guest"
    />
  );
}

interface DurationProps {
  network: Network;
  /** Chosen for the next time that it is switched on. 0 is no limit. */
  hours: number;
  onChange(hours: number): void;
}

/** Offered only where the backend can switch the network off again. */
export function GuestDuration({ network, hours, onChange }: DurationProps): ReactNode {
  const { t } = useTranslation('wifi');
  const endsAt = useGuestEnd(network);
  const { allowed } = useOperationAbility({ kind: 'wifi', changes: [{ band: 'guest' }] });
  if (!useTimers().canTime) return null;
  const running = network.enabled === true;
  return (
    <PickerRow
      icon="timer"
      title={t('field.duration')}
      placeholder={t('guest.change')}
      options={[
        { value: 0, label: t('guest.unlimited') },
        ...HOURS.map((count) => ({ value: count, label: t('guest.hours', { count }) })),
      ]}
      value={running ? (endsAt ? null : 0) : hours}
      disabled={!allowed}
      onChange={onChange}
    />
  );
}

/** The limit that the modem keeps by itself, where it has one. */
export function ModemGuestLimit({
  network: { limitHours },
  change,
}: {
  network: Network;
  change: WifiChangeControl;
}): ReactNode {
  const { t } = useTranslation('wifi');
  const { allowed } = useOperationAbility(limitRequest(0));
  const timed = useTimers().canTime;
  // Beside the backend's timer, it is shown only while it could cut that short.
  if (limitHours === undefined || (timed && limitHours === 0)) return null;
  return (
    <PickerRow
      icon="timer"
      title={t(timed ? 'guest.ownLimit.title' : 'field.duration')}
      placeholder={t('guest.change')}
      options={MODEM_GUEST_HOURS.map((count) => ({
        value: count,
        label: count ? t('guest.hours', { count }) : t('guest.unlimited'),
      }))}
      value={MODEM_GUEST_HOURS.find((count) => count === limitHours) ?? null}
      disabled={!allowed}
      onChange={(count) => change.propose(limitRequest(count))}
    />
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'], marginVertical: 4 } });
