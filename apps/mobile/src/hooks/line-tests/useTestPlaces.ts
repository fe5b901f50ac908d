import { lineTestRoutes, MINUTE, type TargetTestKind, type TestSetup } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../modem/useConnection';
import { useSnapshot } from '../modem/useSnapshot';
import { useErrorText } from '../useErrorText';
import { useLineQuery } from '../useLineQuery';

export type TestPlace = 'phone' | 'modem';

export interface TestPlaces {
  setup: TestSetup | undefined;
  /** Where the test can run now, the usual place first. */
  places: TestPlace[];
  /** In words, why it cannot run on the phone. Null also while that is being found out. */
  obstacle: string | null;
}

/** On mobile data a test on the phone would measure the carrier, so only the modem may run it. */
export function useTestPlaces(kind: 'speed' | TargetTestKind): TestPlaces {
  const { t } = useTranslation('line-tests');
  const errorText = useErrorText();
  const { mode, lan, atHome, backendUp, routeFor } = useConnection();
  const online = useSnapshot().present.line?.online;
  const { data: setup, error } = useLineQuery(lineTestRoutes.setup, {
    persist: true,
    staleMs: 5 * MINUTE,
  });
  const blocked = (obstacle: string | null): TestPlaces => ({ setup, places: [], obstacle });

  if (mode === 'offline') return blocked(t('obstacle.offline'));
  if (!setup) return blocked(error && errorText(error));
  if (kind !== 'speed' && setup[kind === 'reach' ? 'services' : 'pages'].length === 0) {
    return blocked(t(`obstacle.no-targets.${kind}`));
  }
  if (lan.status === 'probing') return blocked(null);
  if (kind === 'speed' && online === false) return blocked(t('obstacle.line-down'));

  const modemCan = {
    speed: setup.speedServer && routeFor('download-test'),
    reach: routeFor('ping-test'),
    browse: false,
  }[kind];
  const onModem: TestPlace[] = modemCan ? ['modem'] : [];
  if (!atHome) return { setup, places: onModem, obstacle: t('obstacle.away') };
  if (kind === 'speed' && !backendUp && setup.speedServer?.kind !== 'librespeed') {
    return blocked(t('obstacle.no-server'));
  }
  return { setup, places: ['phone', ...onModem], obstacle: null };
}
