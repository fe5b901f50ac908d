import { blockLimits, type DeviceEntry } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useThisPhone } from '@/hooks/devices/useThisPhone';
import type { HouseholdState } from '@/hooks/people/useHousehold';

const NAMED = 5;

/** What to know before pausing these devices. */
export function Cautions({
  entries,
  home,
}: {
  entries: DeviceEntry[];
  home: HouseholdState;
}): ReactNode {
  const { t } = useTranslation('people');
  const { name } = useDeviceWords();
  const phone = useThisPhone();
  if (!home.household) return null;
  const { cabled, room } = blockLimits(home.household, entries);
  const names = cabled.slice(0, NAMED).map(name);
  if (cabled.length > NAMED) names.push(`+${cabled.length - NAMED}`);
  const cautions = [
    cabled.length > 0 && t('caution.cabled', { names: names.join(', ') }),
    room !== null && t('caution.room', { count: room }),
    home.household.byReport && t('state.byReport'),
    entries.some(({ macs }) => macs.includes(phone?.mac ?? '')) && t('caution.thisPhone'),
  ].filter(Boolean);
  return cautions.length > 0 && <Banner tone="warn" message={cautions.join(' ')} />;
}
