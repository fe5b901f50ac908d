import { encodeWifiQr, type WifiQrNetwork } from '@modem/core';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { reportUnexpected } from '@/services/backend/errors';
import { forgetFile, IMAGE_SIZE, shareFile } from '@/services/platform/file-share';
import { copyText } from '@/services/platform/share';
import { toast } from '@/stores/toast.store';
import { radius, space } from '@/theme';

const FILE_NAME = 'wifi-qr.png';
const MAX_SIZE = 280;
/** Scanners need four blank modules around the smallest code that we draw, of 25. */
const QUIET_SHARE = 4 / 25;

interface Props {
  network: WifiQrNetwork;
  /** Shown between the code and its buttons. */
  children?: ReactNode;
}

/** A network's QR code. It stays black on white in the dark theme, since not every camera inverts. */
export function WifiCode({ network, children }: Props): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 4 * space.md - 2);
  const drawing = useRef<Svg>(null);
  const { ssid, password, security } = network;
  // The image holds the password.
  useEffect(() => () => forgetFile(FILE_NAME), []);

  function share(): void {
    drawing.current?.toDataURL((png) => {
      shareFile('png', png, FILE_NAME, ssid).catch((error: unknown) => {
        reportUnexpected(error, 'share the Wi-Fi code');
        toast(t('common:shareFailed'), 'bad');
      });
    }, IMAGE_SIZE);
  }
  const text = security === 'open' ? t('qr.textOpen', { ssid }) : t('qr.text', { ssid, password });

  return (
    <Card>
      <Text variant="lead" center>
        {t('qr.lead', { ssid })}
      </Text>
      <View accessible role="img" aria-label={t('qr.image', { ssid })} style={styles.code}>
        <QRCode
          value={encodeWifiQr(network)}
          size={size}
          quietZone={size * QUIET_SHARE}
          getRef={(svg: Svg | null) => void (drawing.current = svg)}
        />
      </View>
      {children}
      <ButtonRow>
        <Button icon="share" label={t('qr.share')} onPress={share} />
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('qr.copy')}
          onPress={() => void copyText(text)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: radius.lg, overflow: 'hidden' },
});
