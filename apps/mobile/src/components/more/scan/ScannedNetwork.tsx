import type { WifiQrCode } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { JoinWifiButton } from '@/components/JoinWifiButton';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { copyText } from '@/services/platform/share';

const SECURITY = { WPA: 'WPA2', SAE: 'WPA3', nopass: 'open' } as const;

export function ScannedNetwork({ code }: { code: WifiQrCode }): ReactElement {
  const { t } = useTranslation('more');
  const { ssid, type, hidden } = code;
  const [password, setPassword] = useState(code.password);
  return (
    <>
      <Card>
        <Row
          icon="wifi"
          title={ssid}
          subtitle={t(type === 'nopass' ? 'scan.open' : 'scan.protected')}
        />
        {!code.password && (type === 'WPA' || type === 'SAE') && (
          <TextField
            secret
            label={t('scan.password')}
            hint={t('scan.noPassword')}
            value={password}
            onChangeText={setPassword}
          />
        )}
        {!!code.password && (
          <>
            <TextField secret readOnly label={t('scan.password')} value={password} />
            <Button
              variant="secondary"
              icon="content-copy"
              label={t('scan.copyPassword')}
              onPress={() => copyText(password)}
            />
          </>
        )}
      </Card>
      {type === 'WEP' ? (
        <Banner tone="warn" message={t('scan.wep')} />
      ) : (
        (type === 'nopass' || !!password) && (
          <JoinWifiButton
            key={password}
            network={{ ssid, password, hidden, security: SECURITY[type] }}
          />
        )
      )}
    </>
  );
}
