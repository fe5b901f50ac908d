import {
  mainNetwork,
  securityStrength,
  type Network,
  type Operation,
  type WifiChange,
} from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import type { WifiChangeControl, WifiRequest } from '@/hooks/wifi/useWifiChange';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { DroppedDevices, PhoneWarning } from './ChangeImpact';
import { ChangeList } from './ChangeList';
import { ChangeProgress, OutcomeButtons } from './ChangeProgress';
import { ChangeSheet } from './ChangeSheet';
import { Fact } from './Fact';

interface Props {
  change: WifiChangeControl;
  /** The sheet was closed, with the operation if one was started. */
  onClose?(operation: Operation | null): void;
}

/** A proposed change in its sheet; or, with that closed, a card for the one under way. */
export function GuidedChange({ change, onClose }: Props): ReactNode {
  const { proposal, operation, error } = change;
  if (proposal) {
    const close = (started: Operation | null): void => {
      change.propose(null);
      onClose?.(started);
    };
    return <Review change={change} request={proposal} onClose={close} />;
  }
  if (!operation) return error && <Banner tone="bad" message={error} />;
  return (
    <Card testID="wifi-change">
      <ChangeProgress change={change} operation={operation} />
      {operation.state !== 'running' && (
        <OutcomeButtons change={change} operation={operation} onClose={change.dismiss} />
      )}
    </Card>
  );
}

function weakens({ band, security }: WifiChange, networks: Network[]): boolean {
  const now = mainNetwork(networks, band)?.security;
  return !!security && !!now && securityStrength(security) < securityStrength(now);
}

function Review({ request, ...props }: Required<Props> & { request: WifiRequest }): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const scans = useConnection().routeFor('neighbour-scan') !== null;
  const { wifi } = props.change;
  const networks = wifi.networks ?? [];
  const sheet = { ...props, request };

  if (request.kind !== 'wifi') {
    return (
      <ChangeSheet {...sheet} title={t('optimise.title')} confirmLabel={t('actions.optimise')}>
        <Text>{t(scans ? 'optimise.byScan' : 'optimise.byModem')}</Text>
        <Text muted>{t('optimise.effect')}</Text>
      </ChangeSheet>
    );
  }

  const { changes, guestHours } = request;
  const switched = changes.find(({ enabled }) => enabled !== undefined);
  const action = !switched ? 'save' : switched.enabled ? 'on' : 'off';
  const waking = switched?.enabled ? mainNetwork(networks, switched.band) : undefined;
  return (
    <ChangeSheet
      {...sheet}
      title={t(`review.${action}.title`, { band: switched && words.band(switched.band) })}
      confirmLabel={t(`review.${action}.confirm`)}
      danger={action === 'off'}
    >
      <PhoneWarning wifi={wifi} changes={changes} />
      {waking?.security === 'open' && <Banner tone="warn" message={t('review.open')} />}
      {changes.some((each) => weakens(each, networks)) && (
        <Banner tone="warn" message={t('review.weaker')} />
      )}
      {!switched && <ChangeList wifi={wifi} changes={changes} />}
      {waking?.ssid && <Fact label={t('field.ssid')} value={waking.ssid} />}
      {waking?.band === 'guest' && (
        <Fact
          label={t('field.duration')}
          value={guestHours ? t('guest.hours', { count: guestHours }) : t('guest.unlimited')}
        />
      )}
      <DroppedDevices wifi={wifi} changes={changes} />
    </ChangeSheet>
  );
}
