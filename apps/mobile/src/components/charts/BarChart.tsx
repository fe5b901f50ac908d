import { sumOf } from '@modem/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { G, Rect } from 'react-native-svg';
import { space, useTheme } from '@/theme';
import { labelWidth } from './AxisLabel';
import { highest, valueTicks } from './geometry';
import { Legend } from './Legend';
import { EmptyPlot, Plot } from './Plot';

export interface Bar {
  /** Short, for the axis. */
  label: string;
  /** Fuller, for the readout. */
  title?: string;
  /** One for each series, stacked. All null is a gap. */
  values: readonly (number | null)[];
  /** Replaces the chart's `formatValue` in this bar's readout, as for "at least". */
  formatValue?: (value: number) => string;
}

interface BarChartProps {
  label: string;
  series: readonly string[];
  bars: readonly Bar[];
  formatValue: (value: number) => string;
}

const HEIGHT = 170;

const isKnown = ({ values }: Bar): boolean => values.some((value) => value !== null);
const sum = (values: Bar['values']): number => sumOf(values.map((value) => value ?? 0));

export function BarChart({ label, series, bars, formatValue }: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [touched, setTouched] = useState<{ index: number; among: number } | null>(null);
  if (!bars.some(isKnown)) return <EmptyPlot height={HEIGHT} />;

  const chosen = touched?.among === bars.length ? touched.index : null;
  const shown = bars[chosen ?? bars.map(isKnown).lastIndexOf(true)]!;
  const totals = bars.map(({ values }) => sum(values));
  const top = highest(totals);
  const peak = bars[totals.indexOf(top)]!;
  const colorOf = (index: number): string => colors.series[index % colors.series.length]!;
  const middle = (index: number): number => (index + 0.5) / bars.length;

  function marks(width: number): { share: number; label: string }[] {
    const room = highest(bars.map((bar) => labelWidth(bar.label))) + space.md;
    const every = Math.ceil((room * bars.length) / width);
    return bars.flatMap((bar, index) =>
      index % every ? [] : [{ share: middle(index), label: bar.label }],
    );
  }

  return (
    <View style={{ gap: space.sm }}>
      <Legend
        caption={shown.title ?? shown.label}
        items={series.map((name, index) => {
          const value = shown.values[index] ?? null;
          const word = shown.formatValue ?? formatValue;
          return {
            label: name,
            color: colorOf(index),
            value: value === null ? t('chart.gap') : word(value),
          };
        })}
      />
      <Plot
        summary={t('chart.peak', {
          series: label,
          max: (peak.formatValue ?? formatValue)(top),
          when: peak.title ?? peak.label,
        })}
        height={HEIGHT}
        ticks={valueTicks(0, top)}
        formatValue={formatValue}
        marks={marks}
        onTouch={(share) =>
          setTouched({
            index: Math.min(bars.length - 1, Math.floor(share * bars.length)),
            among: bars.length,
          })
        }
      >
        {({ x, y, width, bottom }) => {
          const thickness = Math.min(28, (0.7 * width) / bars.length);
          return bars.map((bar, index) => {
            const column = { x: x(middle(index)) - thickness / 2, width: thickness };
            return (
              <G key={index} opacity={chosen === null || chosen === index ? 1 : 0.4}>
                {/* A known zero keeps a sliver, which tells it from a gap. */}
                {isKnown(bar) && <Rect {...column} y={bottom - 1} height={1} fill={colorOf(0)} />}
                {bar.values.map(
                  (value, layer) =>
                    !!value && (
                      <Rect
                        key={layer}
                        {...column}
                        y={y(sum(bar.values.slice(0, layer + 1)))}
                        height={bottom - y(value)}
                        rx={1.5}
                        fill={colorOf(layer)}
                      />
                    ),
                )}
              </G>
            );
          });
        }}
      </Plot>
    </View>
  );
}
