import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { Group } from '../Group';
import { SwitchRow } from '../SwitchRow';

/** What the common 4G bands are known by. */
const MEGAHERTZ: Record<number, number> = {
  1: 2100,
  2: 1900,
  3: 1800,
  5: 850,
  7: 2600,
  8: 900,
  20: 800,
  28: 700,
  32: 1500,
  38: 2600,
  40: 2300,
  41: 2500,
  42: 3500,
  43: 3700,
};

interface Props {
  choices: number[];
  /** None leaves it to the modem. */
  value: number[];
  onChange(bands: number[]): void;
}

export function BandChoice({ choices, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('modem-settings');
  const { line } = useSnapshot().present;
  const names = line?.lte?.bands ?? line?.band?.split('+');
  const inUse = choices.filter((band) => names?.includes(`B${band}`));
  return (
    <Group>
      <SwitchRow
        title={t('radio.anyBand')}
        value={value.length === 0}
        onChange={(any) => onChange(any ? [] : inUse.length > 0 ? inUse : choices)}
      />
      {value.length > 0 &&
        choices.map((band) => (
          <SwitchRow
            key={band}
            title={MEGAHERTZ[band] ? `B${band} · ${MEGAHERTZ[band]} MHz` : `B${band}`}
            subtitle={inUse.includes(band) ? t('radio.inUse') : undefined}
            value={value.includes(band)}
            disabled={value.length === 1 && value[0] === band}
            onChange={(on) =>
              onChange(choices.filter((one) => (one === band ? on : value.includes(one))))
            }
          />
        ))}
    </Group>
  );
}
