import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LineShare } from '@/components/line/LineShare';
import { Text } from '@/components/Text';
import { latestTraffic } from '@/hooks/line/useLineTraffic';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useFormat } from '@/hooks/useFormat';
import { space, useTheme } from '@/theme';

const DIRECTIONS = [
  ['down', 'south'],
  ['up', 'north'],
] as const;

/** What the home is using of the line. Its figures are small, unlike those of a speed test. */
export function InUse(): ReactNode {
  const { t } = useTranslation('line');
  const format = useFormat();
  const { colors } = useTheme();
  const { present, facts } = useSnapshot();
  const { now, live } = latestTraffic(present, present.line && facts.load);

  return (
    <View style={[styles.use, { borderColor: colors.divider }]} testID="in-use">
      <View style={styles.row}>
        <Text muted style={styles.name}>
          {t(now && !live ? 'traffic.usedLately' : 'traffic.usedNow')}
        </Text>
        <View style={styles.row}>
          {DIRECTIONS.map(([direction, icon]) => {
            const rate = format.rate(now?.[`${direction}Kbps`]);
            const label = `${t(`traffic.${direction}`)} ${rate}`;
            return (
              <View key={direction} accessible role="img" aria-label={label} style={styles.rate}>
                <Icon name={icon} size={14} tone="accent" />
                <Text variant="caption" style={styles.figure}>
                  {rate}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
      <LineShare downKbps={now?.downKbps ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  use: { gap: space.sm, paddingTop: space.gap, borderTopWidth: 1 },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexGrow: 1 },
  rate: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figure: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
