import type { ModemSettings } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useFormat } from '@/hooks/useFormat';
import { Group } from '../Group';
import { Row } from '../Row';

interface Props {
  settings: ModemSettings | null;
  /** Hides what identifies the customer, as for a screenshot. */
  masked: boolean;
}

export function ModemFacts({ settings, masked }: Props): ReactElement {
  const { t } = useTranslation(['modem-settings', 'common']);
  const format = useFormat();
  const { snapshot, present } = useSnapshot();
  const modem = snapshot?.modem;
  const wan = present.line?.wanAddress;
  const [ipv4, ipv6] = wan?.includes(':') ? [null, wan] : [wan, settings?.ipv6Address];
  const uptimeS = present.modem?.uptimeS;

  const row = (
    name:
      | 'maker'
      | 'model'
      | 'firmware'
      | 'serial'
      | 'mac'
      | 'uptime'
      | 'ipv4'
      | 'ipv6'
      | 'lan'
      | 'lineDns'
      | 'cell',
    value: string | null | undefined,
    isPrivate = false,
  ) => (
    <Row
      title={t(`facts.${name}`)}
      value={value ? (isPrivate && masked ? '••••••••' : value) : t('common:unknown')}
    />
  );
  return (
    <>
      <Group title={t('facts.modem')}>
        {row('maker', modem?.manufacturer)}
        {row('model', modem?.model)}
        {row('firmware', modem?.firmware)}
        {row('serial', modem?.serial, true)}
        {modem?.mac && row('mac', modem.mac.toUpperCase(), true)}
        {row('uptime', uptimeS == null ? null : format.duration(uptimeS))}
      </Group>
      <Group title={t('facts.addresses')}>
        {(ipv4 || !ipv6) && row('ipv4', ipv4, true)}
        {ipv6 && row('ipv6', ipv6, true)}
        {settings?.cellId && row('cell', settings.cellId, true)}
        {settings?.lanAddress && row('lan', settings.lanAddress)}
        {!!settings?.lineDnsServers?.length && row('lineDns', settings.lineDnsServers.join(', '))}
      </Group>
    </>
  );
}
