import { isConclusive, mainNetwork, type Operation } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinWifiButton } from '@/components/JoinWifiButton';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import type { WifiChangeControl } from '@/hooks/wifi/useWifiChange';
import { Fact } from './Fact';
import { NewPassword } from './NewPassword';
import { Panel } from './Panel';
import { PasswordVerdict } from './PasswordVerdict';

interface Props {
  change: WifiChangeControl;
  operation: Operation;
}

/** The name and password that devices need after a change, and a way back on for this phone. */
export function Rejoin({ change: { wifi, sent }, operation }: Props): ReactNode {
  const { t } = useTranslation('wifi');
  const { atHome, backendUp } = useConnection();
  const { request, state, stage, route, sentAt, result } = operation;
  // A change made by the backend can take this phone's way to it before any word comes back.
  const unheard = route === 'remote' && !backendUp && !isConclusive(operation);
  if (!(sentAt || unheard) || !('changes' in request)) return null;

  // The phone's own band was sent last.
  const last = request.changes.findLast(
    ({ band, ssid, newPassword, security, enabled }) =>
      (ssid !== undefined || newPassword || security) &&
      (enabled ?? mainNetwork(wifi.networks ?? [], band)?.enabled) !== false,
  );
  const network = last && mainNetwork(wifi.networks ?? [], last.band);
  if (!network) return null;
  const outcome = result.bands.find(({ band }) => band === last.band);
  if (state === 'failed' && !outcome?.applied && !outcome?.password) return null;

  const renamed = state !== 'failed' || outcome?.applied;
  const ssid = (renamed ? last.ssid : undefined) ?? network.ssid;
  const asked = sent && 'changes' in sent.request ? sent.request.changes : [];
  const { current, likely } = wifi.passphrases.of(network);
  // Until the modem has had the new password, the copy is still the old one.
  const copy = likely ?? (last.newPassword && !outcome?.password ? undefined : current);
  const refused = state === 'failed' && !outcome?.password;
  const typed = refused ? undefined : asked.find(({ band }) => band === last.band)?.password;
  const password = typed ?? copy?.password;
  const doubtful = last.newPassword
    ? (outcome?.password ?? 'unconfirmed') === 'unconfirmed'
    : !!likely;
  const label = !last.newPassword && wifi.isDoubtful(last.band) ? 'password.old' : 'field.password';
  if (!ssid) return null;

  const dropped = sent?.phoneRejoins ?? (route === 'local' && last.band !== 'guest');
  const joins = dropped && (state === 'running' || !atHome);
  const stuck = state === 'unknown' || (state === 'running' && stage === 'settling');
  const halfway = joins && stuck && last.newPassword && network.ssid && network.ssid !== ssid;
  const { security = network.security } = last;

  return (
    <Panel title={t(joins ? 'rejoin.phone' : 'rejoin.devices')} testID="rejoin">
      <Fact label={t('field.ssid')} value={ssid} />
      {password && (
        <NewPassword label={t(doubtful ? 'password.newDoubtful' : label)} password={password} />
      )}
      {joins && password && (
        <JoinWifiButton
          network={{ ssid, password, security, hidden: network.hidden }}
          onJoined={
            atHome
              ? undefined
              : () => void wifi.passphrases.remember({ ...network, ssid }, password)
          }
        />
      )}
      {halfway && <Text>{t('rejoin.halfway', { ssid: network.ssid })}</Text>}
      {state !== 'running' && <PasswordVerdict wifi={wifi} network={network} />}
    </Panel>
  );
}
