import {
  channelOptions,
  checksForRadar,
  draftOf,
  generateWifiPassword,
  isWeakWifiPassword,
  refusedCharacters,
  securityOptions,
  SSID_MAX_BYTES,
  ssidBytes,
  WIFI_PASSWORD_LENGTH,
  type ChannelChoice,
  type WifiDraft,
} from '@modem/core';
import { getRandomBytes } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Group } from '@/components/Group';
import { PickerRow } from '@/components/PickerRow';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { useConnection } from '@/hooks/modem/useConnection';
import { useLine } from '@/hooks/session/useLine';
import type { Wifi } from '@/hooks/wifi/useWifi';
import type { WifiEditing } from '@/hooks/wifi/useWifiEdits';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { AS_TYPED, PasswordField } from './PasswordField';

interface Props {
  wifi: Wifi;
  editing: WifiEditing;
}

const LIMITS = { ...WIFI_PASSWORD_LENGTH, bytes: SSID_MAX_BYTES };

export function WifiForm({ wifi, editing }: Props): ReactElement {
  const { targets, edits, errors, edit } = editing;
  const { t } = useTranslation('wifi');
  const [generated, setGenerated] = useState(false);
  const shown = draftOf(targets, wifi.passwords);
  const draft = { ...shown, ...edits };
  const { ssid, password } = draft;
  const unknown = targets.some(({ band }) => !wifi.passwords[band]);
  const refused = new Set(targets.flatMap((network) => refusedCharacters(ssid, network)));
  const nameFacts = { ...LIMITS, used: ssidBytes(ssid), characters: [...refused].join(' ') };
  const open = targets.every(({ security }) => security === 'open');
  const old = password === shown.password && targets.some(({ band }) => wifi.isDoubtful(band));

  function passwordHint(): string | undefined {
    if (shown.password || password) return old ? t('edit.passwordOld') : undefined;
    return t(open ? 'edit.open' : unknown ? 'edit.passwordUnknown' : 'edit.passwordsDiffer');
  }

  function generate(): void {
    setGenerated(true);
    edit({ password: generateWifiPassword(getRandomBytes) });
  }

  return (
    <>
      <Card>
        <TextField
          {...AS_TYPED}
          label={t('field.ssid')}
          value={ssid}
          onChangeText={(text) => edit({ ssid: text })}
          error={errors.ssid && t(`invalid.${errors.ssid}`, nameFacts)}
          hint={!shown.ssid && targets.length > 1 ? t('edit.namesDiffer') : undefined}
        />
        <PasswordField
          secret={!generated}
          label={t('field.password')}
          value={password}
          onChangeText={(text) => edit({ password: text })}
          error={errors.password && t(`invalid.${errors.password}`, LIMITS)}
          warning={password && isWeakWifiPassword(password) ? t('edit.weak', LIMITS) : undefined}
          hint={passwordHint()}
        />
        <Button
          compact
          variant="secondary"
          icon="casino"
          label={t('edit.generate')}
          onPress={generate}
        />
      </Card>
      <Choices editing={editing} draft={draft} />
    </>
  );
}

function Choices({ editing, draft }: { editing: WifiEditing; draft: WifiDraft }): ReactElement {
  const { targets, edit } = editing;
  const { t } = useTranslation('wifi');
  const canHide = !useLine().featuresOff?.includes('hidden-name');
  const words = useWifiWords();
  const setsChannels = useConnection().routeFor('wifi-channel') !== null;
  const [first] = targets;
  const radio = targets.length === 1 && first?.band !== 'guest' ? first : undefined;
  const modes = securityOptions(targets);
  const alike = targets.every(({ security }) => security === first?.security);
  const keeping = targets.filter(
    ({ securityChoices }) => draft.security && !securityChoices.includes(draft.security),
  );

  const notes = [
    keeping.length > 0 &&
      t('edit.keepsSecurity', { bands: words.bands(keeping.map((n) => n.band)) }),
    targets.length > 1 && t('edit.channelPerBand'),
  ];
  return (
    <Group footer={notes.filter(Boolean).join(' ')}>
      <PickerRow
        icon="lock"
        title={t('field.security')}
        placeholder={alike ? words.security(first?.security ?? null) : t('edit.differs')}
        options={modes.map((value) => ({
          value,
          label: words.security(value),
          detail: t(`securityAbout.${value}`),
        }))}
        value={draft.security}
        disabled={modes.length === 0}
        onChange={(security) => edit({ security })}
      />
      {canHide && targets.every(({ hidden }) => hidden !== null) && (
        <SwitchRow
          icon="visibility-off"
          title={t('field.hidden')}
          subtitle={draft.hidden === undefined ? t('edit.differs') : t('edit.hiddenAbout')}
          value={draft.hidden ?? false}
          onChange={(hidden) => edit({ hidden })}
        />
      )}
      {radio && (
        <PickerRow<ChannelChoice>
          icon="tune"
          title={t('field.channel')}
          placeholder={words.channel(draft.channel)}
          options={[
            { value: 'auto', label: t('channel.auto'), detail: t('channel.autoAbout') },
            ...channelOptions(radio).map((channel) => ({
              value: channel,
              label: words.channel(channel),
              detail: checksForRadar(radio.band, channel) ? t('channel.radar') : undefined,
            })),
          ]}
          value={draft.channel}
          disabled={!setsChannels}
          onChange={(channel) => edit({ channel })}
        />
      )}
    </Group>
  );
}
