import { isPrivateMac, type DeviceEntry, type Repeater } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/Figure';
import { Group } from '@/components/Group';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useRepeaterName } from '@/hooks/repeaters/useRepeaterName';
import { useFormat } from '@/hooks/useFormat';

interface ConnectionFactsProps {
  entry: DeviceEntry;
  repeater: Repeater | null;
}

export function ConnectionFacts({ entry, repeater }: ConnectionFactsProps): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const words = useDeviceWords();
  const repeaterName = useRepeaterName();
  const { record } = entry;
  const reading = entry.online ? entry.reading : null;
  const mac = entry.reading?.mac ?? entry.mac;
  return (
    <Group title={t('facts.title')} footer={isPrivateMac(mac) ? t('facts.private') : undefined}>
      {reading && (
        <>
          <Figure
            label={t('facts.link')}
            value={words.link(reading)}
            explanation={reading.band ? t('facts.bandHelp') : undefined}
          />
          {repeater && <Figure label={t('facts.repeater')} value={repeaterName(repeater)} />}
          <Figure
            label={t('facts.linkDown')}
            value={format.rate(reading.linkDownKbps)}
            explanation={t('facts.linkHelp')}
          />
          {reading.linkUpKbps !== null && (
            <Figure label={t('facts.linkUp')} value={format.rate(reading.linkUpKbps)} />
          )}
          {reading.connectedS !== null && (
            <Figure label={t('facts.connectedFor')} value={format.duration(reading.connectedS)} />
          )}
          <Figure label={t('facts.ip')} value={reading.ip} />
        </>
      )}
      <Figure
        label={t(isPrivateMac(mac) ? 'facts.privateMac' : 'facts.mac')}
        value={mac.toUpperCase()}
      />
      {record?.maker && (
        <Figure label={t('facts.maker')} value={record.maker} explanation={t('facts.makerHelp')} />
      )}
      {record?.firstSeenAt && (
        <Figure label={t('facts.firstSeen')} value={format.date(record.firstSeenAt)} />
      )}
    </Group>
  );
}
