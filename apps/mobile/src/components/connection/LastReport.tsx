import { MINUTE, REPORT_INTERVAL_MS } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

/** Why a modem that cannot be woken has no newer reading. That is no fault, and no retry helps. */
export function LastReport({ atMs }: { atMs: number }): ReactNode {
  const { t } = useTranslation('shell');
  const format = useFormat();
  return (
    <Text variant="caption" muted style={styles.note} testID="last-report">
      {t('claim.byReport', { time: format.recent(atMs), minutes: REPORT_INTERVAL_MS / MINUTE })}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.xs } });
