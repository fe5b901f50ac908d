import { coverageHeatmap, isDrawnRoom, type CoverageModel, type FloorPlan } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Legend } from '@/components/charts/Legend';
import { GRADE_TONES } from '@/components/GradeBadge';
import { placedPoints, useAccessPoints, wifiSources } from '@/hooks/floor-plan/useAccessPoints';
import { useTheme } from '@/theme';
import { pinsDuring } from './drag';
import { Pins, PlanCanvas, RoomShape, useGrid } from './PlanCanvas';
import { usePlanDrag } from './usePlanDrag';

const GRADES = ['good', 'fair', 'poor'] as const;
const HEAT_OPACITY = 0.45;

interface CoverageMapProps {
  plan: FloorPlan;
  model: CoverageModel;
  onHold(held: boolean): void;
}

export function CoverageMap({ plan, model, onHold }: CoverageMapProps): ReactElement {
  const { t } = useTranslation('floor-plan');
  const { colors } = useTheme();
  const { grid, onWidth } = useGrid(plan.rooms);
  const placed = placedPoints(useAccessPoints(plan));
  const { drag, gestures } = usePlanDrag({ plan, scene: { pins: placed }, grid, onHold });
  const pins = pinsDuring(placed, drag);
  const { cellsPerMetre, runs } = coverageHeatmap(model, wifiSources(pins), grid);
  const fill = (grade: (typeof GRADES)[number]): string => colors[GRADE_TONES[grade]].fill;

  return (
    <>
      <PlanCanvas label={t('coverage.picture')} grid={grid} onWidth={onWidth} gestures={gestures}>
        <Svg
          style={StyleSheet.absoluteFill}
          viewBox={`0 0 ${grid.columns * cellsPerMetre} ${grid.rows * cellsPerMetre}`}
        >
          {GRADES.map((grade) => (
            <Path
              key={grade}
              testID={`heat-${grade}`}
              fill={fill(grade)}
              fillOpacity={HEAT_OPACITY}
              d={runs
                .filter((run) => run.grade === grade)
                .map(({ column, row, length }) => `M${column} ${row}h${length}v1h-${length}z`)
                .join('')}
            />
          ))}
        </Svg>
        {plan.rooms.filter(isDrawnRoom).map((room) => (
          <RoomShape key={room.id} {...room} scale={grid.scale} />
        ))}
        <Pins pins={pins} scale={grid.scale} />
      </PlanCanvas>
      <Legend
        items={GRADES.map((grade) => ({
          label: t(`coverage.legend.${grade}`),
          color: fill(grade),
        }))}
      />
    </>
  );
}
