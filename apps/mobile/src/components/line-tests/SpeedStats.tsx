import { speedShares, type SpeedData } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTestWords } from '@/hooks/line-tests/useTestWords';
import { useFormat } from '@/hooks/useFormat';
import { Stat, StatGrid } from '../Stat';

type SpeedStatsProps = Partial<Pick<SpeedData, 'downMbps' | 'upMbps' | 'expected'>>;

export function SpeedStats({ downMbps, upMbps = null, expected }: SpeedStatsProps): ReactElement {
  const { t } = useTranslation(['line-tests', 'common']);
  const format = useFormat();
  const { mbps } = useTestWords();
  const shares = expected && downMbps ? speedShares({ downMbps, upMbps, expected }) : null;
  const detail = (percent?: number | null, of?: number | null): string | undefined =>
    percent ? t('speed.of', { percent: format.percent(percent, 0), rate: mbps(of) }) : undefined;
  return (
    <StatGrid>
      <Stat
        icon="south"
        label={t('common:download')}
        value={mbps(downMbps)}
        detail={detail(shares?.down.percent, expected?.downMbps)}
      />
      <Stat
        icon="north"
        label={t('common:upload')}
        value={mbps(upMbps)}
        detail={detail(shares?.up.percent, expected?.upMbps)}
      />
    </StatGrid>
  );
}
