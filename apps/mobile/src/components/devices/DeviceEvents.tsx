import type { DeviceEvent, Repeater } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useRepeaterName } from '@/hooks/repeaters/useRepeaterName';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme';

const LOOKS: Record<DeviceEvent['kind'], { icon: IconName; tone: Tone }> = {
  joined: { icon: 'login', tone: 'good' },
  left: { icon: 'logout', tone: 'neutral' },
  dropped: { icon: 'sync-problem', tone: 'warn' },
  roamed: { icon: 'swap-horiz', tone: 'accent' },
};
const AT_FIRST = 4;

interface DeviceEventsProps {
  events: DeviceEvent[];
  repeaters: Repeater[];
}

export function DeviceEvents({ events, repeaters }: DeviceEventsProps): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const words = useDeviceWords();
  const repeaterName = useRepeaterName();
  const [all, setAll] = useState(false);

  function placeOf({ repeaterId }: DeviceEvent): string {
    if (!repeaterId) return t('events.modem');
    const repeater = repeaters.find(({ id }) => id === repeaterId);
    return repeater ? repeaterName(repeater) : t('events.repeater');
  }

  return (
    <Group title={t('events.title')}>
      {events.length === 0 && <Row icon="check" tone="good" title={t('events.none')} />}
      {(all ? events : events.slice(0, AT_FIRST)).map((event) => (
        <Row
          key={`${event.at} ${event.kind}`}
          {...LOOKS[event.kind]}
          title={t(`events.${event.kind}`, { place: placeOf(event) })}
          subtitle={[
            format.dateTime(event.at),
            event.kind !== 'left' && words.link({ link: null, band: event.band }),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
      {!all && events.length > AT_FIRST && (
        <Row
          title={t('events.earlier')}
          trailing={<Icon name="expand-more" />}
          onPress={() => setAll(true)}
        />
      )}
    </Group>
  );
}
