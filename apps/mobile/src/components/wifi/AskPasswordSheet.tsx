import { wifiPasswordSchema, type Network } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useErrorText } from '@/hooks/useErrorText';
import type { Wifi } from '@/hooks/wifi/useWifi';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { PasswordField } from './PasswordField';

interface Props {
  wifi: Wifi;
  network: Network;
  onClose(): void;
}

/** Asks what a network's password is. It changes nothing on the modem. */
export function AskPasswordSheet({ wifi, network, onClose }: Props): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const errorText = useErrorText();
  const [password, setPassword] = useState('');
  const [shared, setShared] = useState(true);
  const { of, remember } = wifi.passphrases;
  const candidates = [...new Set(of(network).candidates.map((each) => each.password))];
  const twins = (wifi.networks ?? []).filter(
    ({ band, ssid }) =>
      band !== network.band &&
      ssid === network.ssid &&
      wifi.passwords[band] === wifi.passwords[network.band],
  );
  const save = useMutation({
    mutationFn: () =>
      Promise.all([network, ...(shared ? twins : [])].map((each) => remember(each, password))),
    onSuccess: onClose,
  });

  return (
    <Sheet
      visible
      title={t('ask.title', { ssid: network.ssid ?? words.band(network.band) })}
      dirty={password !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t('ask.save')}
          busy={save.isPending}
          disabled={!wifiPasswordSchema.safeParse(password).success}
          onPress={save.mutate}
        />
      }
    >
      <Text>{t(candidates.length ? 'ask.doubtful' : 'ask.message')}</Text>
      {candidates.length > 0 && (
        <Chips
          label={t('ask.candidates')}
          options={candidates.map((value) => ({ value, label: value }))}
          value={password}
          onChange={setPassword}
        />
      )}
      <PasswordField
        label={t('ask.field')}
        hint={t('ask.hint')}
        value={password}
        onChangeText={setPassword}
        {...(save.error && { error: errorText(save.error) })}
      />
      {twins.length > 0 && (
        <SwitchRow
          title={t('ask.twins', { bands: words.bands(twins.map(({ band }) => band)) })}
          value={shared}
          onChange={setShared}
        />
      )}
    </Sheet>
  );
}
