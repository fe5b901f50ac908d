import type { Grade } from '@modem/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '@/theme';
import { UNKNOWN } from '@/utils/format';
import { GradeBadge } from './GradeBadge';
import { useRowFrame } from './Group';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FigureProps {
  label: string;
  /** Null, or a formatter's dash, reads "Not reported". */
  value: string | null;
  grade?: Grade | null;
  gradeLabel?: string;
  /** One line, shown on tap. */
  explanation?: string;
}

export function Figure({
  label,
  value,
  grade,
  gradeLabel,
  explanation,
}: FigureProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const frame = [styles.figure, useRowFrame()];

  const line = (
    <View style={styles.line}>
      <View style={styles.name}>
        <Text muted style={styles.shrink}>
          {label}
        </Text>
        {!!explanation && <Icon name="info-outline" size={16} tone={open ? 'accent' : undefined} />}
      </View>
      <View style={styles.reading}>
        {value === null || value === UNKNOWN ? (
          <Text muted>{t('notReported')}</Text>
        ) : (
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        )}
        {grade && grade !== 'unknown' && <GradeBadge grade={grade} label={gradeLabel} />}
      </View>
    </View>
  );

  if (!explanation) return <View style={frame}>{line}</View>;
  return (
    <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={frame}>
      {line}
      {open && <Text variant="caption">{explanation}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: TARGET, justifyContent: 'center', gap: 6, paddingVertical: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
    rowGap: space.xs,
  },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  reading: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  shrink: { flexShrink: 1 },
  value: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
