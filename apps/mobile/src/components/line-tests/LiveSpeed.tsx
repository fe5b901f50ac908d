import type { SpeedProgress } from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme';
import { Gauge } from '../charts/Gauge';
import { SpeedChart } from './SpeedChart';
import { SpeedStats } from './SpeedStats';

interface LiveSpeedProps {
  progress: SpeedProgress;
  /** Goes under the gauge, such as Cancel. */
  children?: ReactNode;
}

/** A speed test under way on this phone. */
export function LiveSpeed({ progress, children }: LiveSpeedProps): ReactElement {
  const { t } = useTranslation(['line-tests', 'common']);
  const { colors } = useTheme();
  const uploading = progress.phase === 'upload';
  const trace = (uploading ? progress.upTrace : progress.downTrace) ?? [];
  return (
    <>
      <Gauge
        label={t(uploading ? 'common:upload' : 'common:download')}
        value={trace.at(-1) ?? null}
        color={colors.series[uploading ? 1 : 0]}
      />
      {children}
      <SpeedStats downMbps={progress.downMbps} />
      <SpeedChart {...(uploading ? { upload: trace } : { download: trace })} />
    </>
  );
}
