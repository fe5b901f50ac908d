import type { WifiQrCode } from '@modem/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ScannedNetwork } from '@/components/more/scan/ScannedNetwork';
import { Scanner } from '@/components/more/scan/Scanner';
import { Screen } from '@/components/Screen';

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation('more');
  const [code, setCode] = useState<WifiQrCode | null>(null);
  return (
    <Screen title={t('scan.title')}>
      {code ? (
        <>
          <ScannedNetwork code={code} />
          <Button variant="ghost" label={t('scan.again')} onPress={() => setCode(null)} />
        </>
      ) : (
        <Scanner onFound={setCode} />
      )}
    </Screen>
  );
}
