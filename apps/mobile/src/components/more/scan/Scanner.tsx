import { decodeWifiQr, type WifiQrCode } from '@modem/core';
import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useVisible } from '@/hooks/useVisible';
import { radius } from '@/theme';
import type { CameraProblem } from './camera';
import { QrCamera } from './QrCamera';

/** Looks through the camera until it finds a Wi-Fi code. */
export function Scanner({ onFound }: { onFound: (code: WifiQrCode) => void }): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const visible = useVisible();
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [sawOtherCode, setSawOtherCode] = useState(false);

  function read(text: string): void {
    const code = decodeWifiQr(text);
    if (code) onFound(code);
    else setSawOtherCode(true);
  }

  if (problem) {
    return (
      <>
        <EmptyState
          icon="no-photography"
          tone="warn"
          title={t(`scan.${problem}.title`)}
          message={t(`scan.${problem}.message`)}
        />
        {problem === 'blocked' && (
          <Button label={t('common:openSettings')} onPress={openSettings} />
        )}
        <Button variant="secondary" label={t('common:retry')} onPress={() => setProblem(null)} />
      </>
    );
  }
  return (
    <>
      <Text variant="lead">{t('scan.lead')}</Text>
      <View accessible role="img" aria-label={t('scan.viewfinder')} style={styles.viewfinder}>
        <QrCamera active={visible} onCode={read} onProblem={setProblem} />
        <View style={styles.aim} />
      </View>
      {sawOtherCode ? (
        <Banner tone="warn" title={t('scan.notWifi')} message={t('scan.notWifiAdvice')} />
      ) : (
        <Text muted>{t('scan.hint')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.xl,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  aim: {
    position: 'absolute',
    inset: '18%',
    borderWidth: 3,
    borderColor: 'white',
    borderRadius: radius.xl,
  },
});
