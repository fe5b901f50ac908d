import { clamp } from '@modem/core';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, space, useTheme } from '@/theme';
import { Text } from '../Text';
import { AxisLabel, labelWidth } from './AxisLabel';
import { highest, linearScale, type Scale } from './geometry';

export interface PlotArea {
  /** From a share of the width, 0 to 1. */
  x: Scale;
  y: Scale;
  width: number;
  top: number;
  bottom: number;
}

interface PlotProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  /** Ascending. The first and last are the ends of the value axis. */
  ticks: number[];
  formatValue: (value: number) => string;
  /** Labels under the plot, each at a share of its width. */
  marks: (width: number) => { share: number; label: string }[];
  onTouch: (share: number) => void;
  children: (area: PlotArea) => ReactNode;
}

const TOP = 8;
const AXIS_HEIGHT = 22;

/** The axes, grid and touch handling that the charts share. */
export function Plot({
  summary,
  height,
  ticks,
  formatValue,
  marks,
  onTouch,
  children,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  const [outer, setOuter] = useState(0);

  const labels = ticks.map((tick) => formatValue(tick));
  const left = highest(labels.map(labelWidth)) + space.sm;
  const right = outer - space.xs;
  const bottom = height - AXIS_HEIGHT;
  const x = linearScale(0, 1, left, right);
  const y = linearScale(ticks[0]!, ticks.at(-1)!, bottom, TOP);

  function touch({ nativeEvent }: GestureResponderEvent): void {
    onTouch(clamp(linearScale(left, right, 0, 1)(nativeEvent.locationX), 0, 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setOuter(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
    >
      {right > left && (
        <View aria-hidden style={styles.picture}>
          <Svg width={outer} height={height}>
            {ticks.map((tick, index) => (
              <Fragment key={tick}>
                <Line x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={colors.divider} />
                {labels[index] !== labels[index - 1] && (
                  <AxisLabel x={left - 6} y={y(tick)} anchor="end">
                    {labels[index]!}
                  </AxisLabel>
                )}
              </Fragment>
            ))}
            {marks(right - left).map(({ share, label }) => (
              <AxisLabel
                key={share}
                x={Math.min(x(share), outer - labelWidth(label) / 2)}
                y={bottom + 13}
              >
                {label}
              </AxisLabel>
            ))}
            {children({ x, y, width: right - left, top: TOP, bottom })}
          </Svg>
        </View>
      )}
    </View>
  );
}

export function EmptyPlot({ height, message }: { height: number; message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.empty, { minHeight: height, borderColor: colors.track }]}>
      <Text variant="caption" muted center>
        {message ?? t('chart.empty')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none', userSelect: 'none' },
  empty: {
    justifyContent: 'center',
    padding: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
  },
});
