import { clamp, DAY, MINUTE, type Availability, type LineHistory } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { space, TARGET, useTheme } from '@/theme';
import { Legend } from '../charts/Legend';
import { Text } from '../Text';

const CELLS = 48;
/** Worst first: a cell shows the worst that happened in it, so that no short drop is lost. */
const STATES: Availability[] = ['down', 'restart', 'up', 'unobserved'];
/** Heights tell the states apart where colours do not. */
const HEIGHTS: Record<Availability, number> = { down: 40, restart: 33, up: 26, unobserved: 8 };

interface Cell {
  from: number;
  to: number;
  state: Availability;
  /** How long that state lasted within the cell. */
  ms: number;
}

function cellsOf({ from, to, spans }: LineHistory): Cell[] {
  const start = Date.parse(from);
  const width = (Date.parse(to) - start) / CELLS;
  return Array.from({ length: CELLS }, (_, index) => {
    const cell = { from: start + index * width, to: start + (index + 1) * width };
    const totals = { up: 0, down: 0, restart: 0, unobserved: 0 };
    for (const span of spans) {
      totals[span.state] += Math.max(
        0,
        Math.min(span.to, cell.to) - Math.max(span.from, cell.from),
      );
    }
    const state = STATES.find((one) => totals[one] > 0) ?? 'unobserved';
    return { ...cell, state, ms: totals[state] };
  });
}

export function AvailabilityStrip({ history }: { history: LineHistory }): ReactElement {
  const { t } = useTranslation('line');
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);

  const cells = cellsOf(history);
  const fills: Record<Availability, string> = {
    up: colors.good.fill,
    down: colors.bad.fill,
    restart: colors.accent.fill,
    unobserved: colors.neutral.fill,
  };
  const isDay = Date.parse(history.to) - Date.parse(history.from) <= DAY;
  const moment = isDay ? format.time : format.dateTime;
  const cell = touched === null ? undefined : cells[touched];
  const readout =
    cell &&
    `${moment(cell.from)} – ${moment(cell.to)}: ${t(`history.state.${cell.state}`)}, ${format.duration(60 * Math.ceil(cell.ms / MINUTE))}`;

  function touch({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((CELLS * nativeEvent.locationX) / width);
    setTouched(clamp(index, 0, CELLS - 1));
  }

  return (
    <View style={styles.strip}>
      <View
        accessible
        role="img"
        aria-label={`${t('history.strip')}. ${t('history.availability')}: ${format.percent(history.availabilityPercent, 2)}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <View style={styles.cells}>
          {cells.map(({ from, state }, index) => (
            <View
              key={from}
              style={[
                styles.cell,
                { height: HEIGHTS[state], backgroundColor: fills[state] },
                cell && index !== touched && styles.dimmed,
              ]}
            />
          ))}
        </View>
      </View>
      <View style={styles.axis}>
        <Text variant="micro" muted maxFontSizeMultiplier={1.5}>
          {format.dateTime(history.from)}
        </Text>
        <Text variant="micro" muted maxFontSizeMultiplier={1.5}>
          {format.dateTime(history.to)}
        </Text>
      </View>
      <Legend
        caption={readout}
        items={STATES.filter((state) => cells.some((one) => one.state === state)).map((state) => ({
          label: t(`history.state.${state}`),
          color: fills[state],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6 },
  cells: {
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    pointerEvents: 'none',
  },
  cell: { flex: 1, borderRadius: 2 },
  dimmed: { opacity: 0.4 },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});
