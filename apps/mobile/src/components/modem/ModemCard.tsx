import { isLineOffline, type Verdict } from '@modem/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { CellBars } from '@/components/modem-settings/CellBars';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useModemBusy } from '@/hooks/operations/useModemBusy';
import { useRoomForIcon } from '@/hooks/useRoomForIcon';
import { liveValue } from '@/services/line/claims';
import { space } from '@/theme';
import { InUse } from './InUse';
import { ModeBadge } from './ModeBadge';

const STATES = {
  online: { tone: 'good', icon: 'check-circle' },
  noInternet: { tone: 'bad', icon: 'error' },
  offline: { tone: 'bad', icon: 'power-off' },
  restarting: { tone: 'warn', icon: 'restart-alt' },
  updating: { tone: 'warn', icon: 'system-update-alt' },
} as const;

/** What the verdict knows of a modem whose line cannot be read. */
const UNREAD: Partial<Record<Verdict['code'], keyof typeof STATES>> = {
  'modem-silent': 'offline',
  'modem-cut-off': 'offline',
  'no-internet': 'noInternet',
  restarting: 'restarting',
};

export function ModemCard(): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const busy = useModemBusy();
  const roomForIcon = useRoomForIcon();
  const { snapshot, present, claims } = useSnapshot();
  const modem = snapshot?.modem;

  const reported = present.line && (isLineOffline(present.line) ? 'noInternet' : 'online');
  const verdict = liveValue(claims.verdict);
  const state = busy ?? (verdict && UNREAD[verdict.code]) ?? reported;

  return (
    <Card>
      <Touchable role="link" style={styles.identity} onPress={() => router.push('/modem/details')}>
        {roomForIcon && <IconTile icon="router" size={48} />}
        <View style={styles.names}>
          <Text variant="heading" role="heading" aria-level={2}>
            {modem?.model ?? t('home.unknownModel')}
          </Text>
          <Text variant="caption" muted>
            {t('home.firmware', { version: modem?.firmware ?? t('common:unknown') })}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <View style={styles.badges}>
        {state && <Badge label={t(`home.state.${state}`)} {...STATES[state]} />}
        <ModeBadge />
        <CellBars />
      </View>
      {(state ?? 'online') === 'online' && <InUse />}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  names: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
