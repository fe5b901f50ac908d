import type { Usb } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { usePast } from '@/hooks/modem/usePast';

const SERVICES = [
  ['fileSharing', 'folder-shared'],
  ['ftpSharing', 'cloud-upload'],
  ['printerSharing', 'print'],
] as const;

function summaryOf({ storageAttached, fileSharing, ftpSharing, printerSharing }: Usb) {
  if (printerSharing || ((fileSharing || ftpSharing) && storageAttached !== false)) return 'on';
  if (storageAttached === false) return 'noDrive';
  return fileSharing === false ? 'off' : 'unknown';
}

export function UsbStatus({ usb }: { usb: Usb }): ReactElement {
  const { t } = useTranslation(['usb', 'common']);
  const past = usePast();
  const word = (value: boolean | null, yes: string, no: string): string =>
    value === null ? t('common:notReported') : value ? yes : no;
  return (
    <>
      {!past && <Text variant="lead">{t(`summary.${summaryOf(usb)}`)}</Text>}
      <Group footer={t('footer')}>
        <Row
          icon="usb"
          tone={usb.storageAttached ? 'good' : 'neutral'}
          title={t('storage')}
          value={word(usb.storageAttached, t('attached'), t('notAttached'))}
        />
        {SERVICES.map(([service, icon]) => (
          <Row
            key={service}
            testID={service}
            icon={icon}
            tone={usb[service] ? 'good' : 'neutral'}
            title={t(`${service}`)}
            value={word(usb[service], t('common:on'), t('common:off'))}
          />
        ))}
      </Group>
    </>
  );
}
