import type { WifiBand } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';

export function SkippedBands({ bands }: { bands: readonly WifiBand[] }): ReactNode {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  if (bands.length === 0) return null;
  return (
    <Banner
      tone="neutral"
      title={t('restore.skipped', { bands: words.bands(bands) })}
      message={t('restore.skippedWhy', { count: bands.length })}
    />
  );
}
