import { leavesNoWifi, type Network } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import type { WifiChangeControl } from '@/hooks/wifi/useWifiChange';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { space, useTheme } from '@/theme';
import { Fact, FactRow } from './Fact';
import { PasswordFact } from './PasswordFact';

interface Props {
  change: WifiChangeControl;
  network: Network;
  /** How long the guest network is to stay on when it is switched on. */
  guestHours?: number;
  /** Shown under the switch. */
  children?: ReactNode;
}

export function NetworkCard({ change, network, guestHours, children }: Props): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  const words = useWifiWords();
  const { colors } = useTheme();
  const { wifi } = change;
  const { band, ssid, enabled, security } = network;
  const ability = useOperationAbility({ kind: 'wifi', changes: [{ band, enabled: true }] });
  // What is on the card may be about to change under the customer's finger.
  const allowed = ability.allowed && !wifi.claims.networks.checking;

  const name = words.band(band);
  const guest = band === 'guest';
  const off = enabled === false;
  const noRadio = guest && off && leavesNoWifi([], wifi.networks ?? []);
  const count = enabled ? wifi.devicesOn(band) : null;
  const status = [
    enabled === null ? t('card.stateUnknown') : t(enabled ? 'common:on' : 'common:off'),
    noRadio ? t('card.needsBand') : count !== null && t('card.devices', { count }),
    enabled && network.hidden && t('card.hidden'),
  ];
  const opens = (screen: 'wifi-edit' | 'qr') => () =>
    router.push({ pathname: `/modem/${screen}`, params: { band } });

  return (
    <Card testID={`network-${band}`} style={styles.card}>
      <View style={[styles.top, { borderBottomColor: colors.divider }]}>
        <SwitchRow
          icon={guest ? 'group' : off ? 'wifi-off' : 'wifi'}
          tone={enabled ? 'accent' : 'neutral'}
          title={name}
          subtitle={status.filter(Boolean).join(' · ')}
          value={enabled === true}
          disabled={!allowed || noRadio || enabled === null}
          onChange={(on) =>
            change.propose({
              kind: 'wifi',
              changes: [{ band, enabled: on }],
              guestHours: on ? guestHours : undefined,
            })
          }
        />
        {children}
      </View>
      <Fact label={t('field.ssid')} value={ssid ?? t('common:notReported')} testID="wifi-name" />
      <PasswordFact wifi={wifi} network={network} />
      <FactRow>
        <Fact label={t('field.security')} value={words.security(security)} />
        {!guest && !off && <Fact label={t('field.channel')} value={words.channelInUse(network)} />}
      </FactRow>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon="edit"
          label={t('common:edit')}
          accessibilityLabel={`${t('common:edit')}, ${name}`}
          disabled={!allowed}
          onPress={opens('wifi-edit')}
        />
        {!off && (
          <Button
            compact
            variant="secondary"
            icon="qr-code-2"
            label={t('actions.qr')}
            accessibilityLabel={`${t('actions.qr')}, ${name}`}
            onPress={opens('qr')}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  top: { borderBottomWidth: 1 },
});
