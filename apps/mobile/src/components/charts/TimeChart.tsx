import { DAY, MINUTE } from '@modem/core';
import { createContext, Fragment, type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Line, Path } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { space, type Tone, useTheme } from '@/theme';
import {
  highest,
  linearScale,
  lowest,
  nearestPoint,
  type Reading,
  type TimePoint,
  timeTicks,
  unbrokenRuns,
  valueTicks,
} from './geometry';
import { Legend } from './Legend';
import { EmptyPlot, Plot, type PlotArea } from './Plot';

export interface TimeSeries {
  label: string;
  /** In time order. */
  points: readonly TimePoint[];
  color?: string;
}

export interface TimeChartProps {
  label: string;
  series: readonly TimeSeries[];
  /** With the unit. Used for the axis, the readout and the summary. */
  formatValue: (value: number) => string;
  /** The time axis. Default: the first and last points. */
  from?: number;
  to?: number;
  /** Words the time axis and the readout, in place of the clock. */
  formatTime?: (at: number) => string;
  /** Points further apart than this are not joined. */
  maxGapMs?: number;
  /** Starts the value axis at zero and fills under the line. Default: when no value is negative. */
  area?: boolean;
  /** The least that the value axis covers, so that a wobble does not look like a swing. */
  minSpan?: number;
  /** Dashed lines, such as a limit or the plan's rate. */
  guides?: readonly { value: number; label: string; tone?: Tone }[];
  height?: number;
  emptyMessage?: string;
}

/** The charts inside it show one time, which a touch on any of them moves. */
export const SharedCursor = createContext<[at: number, move: (at: number) => void] | null>(null);

const TIME_LABEL_WIDTH = 56;
/** An empty chart takes the legend's room too, so that nothing moves when a reading comes. */
const LEGEND_HEIGHT = 44;

export function TimeChart({
  label,
  series,
  formatValue,
  formatTime,
  maxGapMs,
  minSpan = 0,
  guides = [],
  height = 170,
  ...props
}: TimeChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const ownCursor = useState<number | null>(null);
  const [touched, setTouched] = use(SharedCursor) ?? ownCursor;

  const lines = series.map((each, index) => {
    const runs = unbrokenRuns(each.points, maxGapMs);
    const color = each.color ?? colors.series[index % colors.series.length]!;
    return { ...each, runs, color, values: runs.flat().map(({ value }) => value) };
  });
  const values = lines.flatMap((line) => line.values);
  if (values.length === 0) {
    return <EmptyPlot height={height + LEGEND_HEIGHT} message={props.emptyMessage} />;
  }

  const points = series.flatMap((each) => each.points);
  const times = points.map(({ at }) => at);
  const { from = lowest(times), to = highest(times), area = lowest(values) >= 0 } = props;
  const middle = (lowest(values) + highest(values)) / 2;
  const span = [middle - minSpan / 2, middle + minSpan / 2];
  const extent = [...values, ...span, ...guides.map(({ value }) => value), ...(area ? [0] : [])];
  const share = linearScale(from, to, 0, 1);

  // Untouched, or once a live chart has moved past the touch, the readout is the latest reading.
  const pinned = touched !== null && touched >= from;
  const wanted = pinned
    ? touched
    : highest(lines.map(({ runs }) => runs.at(-1)?.at(-1)?.at ?? -Infinity));
  const nearest = nearestPoint(points, wanted)!.at;
  const cursor = Math.abs(nearest - wanted) > (maxGapMs ?? Infinity) ? wanted : nearest;
  const readouts = lines.map((line) => ({
    ...line,
    value: line.points.find(({ at }) => at === cursor)?.value ?? null,
  }));

  const summary = lines
    .filter((line) => line.values.length > 0)
    .map((line) =>
      t('chart.range', {
        series: line.label,
        min: formatValue(lowest(line.values)),
        max: formatValue(highest(line.values)),
        last: formatValue(line.values.at(-1)!),
      }),
    );

  function marks(width: number): { share: number; label: string }[] {
    const { step, ticks } = timeTicks(from, to, Math.max(2, width / TIME_LABEL_WIDTH));
    const word =
      formatTime ??
      (step >= DAY ? format.dayMonth : step >= MINUTE ? format.time : format.timeWithSeconds);
    return ticks.map((at) => ({ share: share(at), label: word(at) }));
  }
  const wordCursor =
    formatTime ?? (to - from > 10 * MINUTE ? format.dateTime : format.timeWithSeconds);

  return (
    <View style={{ gap: space.sm }}>
      <Legend
        caption={wordCursor(cursor)}
        items={[
          ...readouts.map((line) => ({
            ...line,
            value: line.value === null ? t('chart.gap') : formatValue(line.value),
          })),
          ...guides.map((guide) => ({
            label: guide.label,
            color: colors[guide.tone ?? 'neutral'].fill,
            dashed: true,
          })),
        ]}
      />
      <Plot
        summary={[label, ...summary].join('. ')}
        height={height}
        ticks={valueTicks(lowest(extent), highest(extent))}
        formatValue={formatValue}
        marks={marks}
        onTouch={(at) => setTouched(from + at * (to - from))}
      >
        {(plot) => {
          const x = (at: number): number => plot.x(share(at));
          return (
            <>
              {guides.map(({ value, tone = 'neutral' }) => (
                <Line
                  key={value}
                  x1={plot.x(0)}
                  x2={plot.x(1)}
                  y1={plot.y(value)}
                  y2={plot.y(value)}
                  stroke={colors[tone].fill}
                  strokeDasharray="4 4"
                />
              ))}
              {pinned && (
                <Line
                  x1={x(cursor)}
                  x2={x(cursor)}
                  y1={plot.top}
                  y2={plot.bottom}
                  stroke={colors.muted}
                />
              )}
              {readouts.map(({ runs, color, value }, index) => (
                <Fragment key={index}>
                  <Trace runs={runs} color={color} area={area} plot={plot} x={x} />
                  {value !== null && (
                    <Circle cx={x(cursor)} cy={plot.y(value)} r={4} fill={color} />
                  )}
                </Fragment>
              ))}
            </>
          );
        }}
      </Plot>
    </View>
  );
}

interface TraceProps {
  runs: Reading[][];
  color: string;
  area: boolean;
  plot: PlotArea;
  x: (at: number) => number;
}

function Trace({ runs, color, area, plot, x }: TraceProps): ReactElement {
  // The closing "h0.01" gives a lone reading the length that a round cap needs to show as a dot.
  const strokes = runs.map(
    (run) =>
      `M${run.map(({ at, value }) => `${x(at).toFixed(1)} ${plot.y(value).toFixed(1)}`).join('L')}h0.01`,
  );
  const fills = strokes.map(
    (stroke, index) => `${stroke}V${plot.bottom}H${x(runs[index]![0]!.at)}Z`,
  );
  return (
    <>
      {area && <Path d={fills.join('')} fill={color} fillOpacity={0.14} />}
      <Path
        d={strokes.join('')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
