import { planExtent, type PlanRect, type Room } from '@modem/core';
import { lazy, memo, Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DeviceIcon } from '@/components/devices/DeviceIcon';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, useTheme, type Tone } from '@/theme';
import { DEVICE_PIN_SIZE, type Grid, type ShownPin } from './drag';
import type { PlanGesturesProps } from './PlanGestures';

// Two routes share this file, which on the web would put the gesture library in the first load.
const PlanGestures = lazy(() => import('./PlanGestures'));

export const ACCESS_POINT_ICONS = { modem: 'router', repeater: 'settings-input-antenna' } as const;
const ACCESS_POINT_SIZE = 30;
const HANDLE_SIZE = 20;

/** The grid for these rooms, at the width that `onWidth` last reported. */
export function useGrid(rooms: Room[]): { grid: Grid; onWidth(width: number): void } {
  const [width, setWidth] = useState(0);
  const extent = planExtent(rooms);
  return {
    grid: { ...extent, scale: width / extent.columns },
    // A screen beneath another measures 0 on the web.
    onWidth: (measured) => setWidth((last) => measured || last),
  };
}

interface PlanCanvasProps extends ReturnType<typeof useGrid> {
  label: string;
  /** Null while the plan cannot be changed. */
  gestures: Omit<PlanGesturesProps, 'scale'> | null;
  children: ReactNode;
}

export function PlanCanvas({
  label,
  grid: { columns, rows, scale },
  onWidth,
  gestures,
  children,
}: PlanCanvasProps): ReactElement {
  const { colors } = useTheme();
  const lines = (count: number, draw: (at: number) => string): string =>
    Array.from({ length: count + 1 }, (_, at) => draw(at)).join('');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="plan"
      onLayout={({ nativeEvent }) => onWidth(nativeEvent.layout.width)}
      style={{ aspectRatio: columns / rows, backgroundColor: colors.field }}
    >
      {scale > 0 && (
        <>
          <Svg style={StyleSheet.absoluteFill} viewBox={`0 0 ${columns} ${rows}`}>
            <Path
              d={
                lines(columns, (x) => `M${x} 0v${rows}`) + lines(rows, (y) => `M0 ${y}h${columns}`)
              }
              stroke={colors.track}
              strokeWidth={1 / scale}
            />
          </Svg>
          {children}
          <Suspense>{gestures && <PlanGestures scale={scale} {...gestures} />}</Suspense>
        </>
      )}
    </View>
  );
}

interface RoomShapeProps extends PlanRect {
  name: string;
  scale: number;
  /** Without one, only its walls are drawn. */
  tone?: Tone;
  /** Shows the corner that resizes it. */
  handle?: boolean;
}

export const RoomShape = memo(function RoomShape(props: RoomShapeProps): ReactElement {
  const { name, x, y, w, h, scale, tone, handle } = props;
  const { colors } = useTheme();
  // Neighbours share a wall.
  const box: ViewStyle = {
    left: x * scale - 1,
    top: y * scale - 1,
    width: w * scale + 2,
    height: h * scale + 2,
    borderColor: tone && tone !== 'neutral' ? colors[tone].fill : colors.muted,
    backgroundColor: tone && colors[tone].tint,
  };
  return (
    <View testID="plan-room" style={[styles.room, box]}>
      <Text variant="micro" allowFontScaling={false} numberOfLines={h * scale > 50 ? 2 : 1}>
        {name}
      </Text>
      {handle && (
        <View style={[styles.handle, { backgroundColor: colors.solid }]}>
          <Icon name="south-east" size={14} color={colors.onSolid} />
        </View>
      )}
    </View>
  );
});

function Pin({ pin, scale }: { pin: ShownPin; scale: number }): ReactElement {
  const { colors } = useTheme();
  const { kind, at, online, type = 'other' } = pin;
  const size = kind === 'device' ? DEVICE_PIN_SIZE : ACCESS_POINT_SIZE;
  const fill = online ? colors.solid : colors.neutral.fill;
  const box: ViewStyle = {
    width: size,
    height: size,
    backgroundColor: kind === 'device' ? colors.surface : fill,
    transform: [{ translateX: at.x * scale - size / 2 }, { translateY: at.y * scale - size / 2 }],
  };
  return (
    <View testID={`pin-${kind}`} style={[styles.pin, kind !== 'device' && styles.round, box]}>
      {kind === 'device' ? (
        <DeviceIcon type={type} size={size} tone={online ? 'accent' : 'neutral'} />
      ) : (
        <Icon name={ACCESS_POINT_ICONS[kind]} size={18} color={colors.onSolid} />
      )}
    </View>
  );
}

export const Pins = ({ pins, scale }: { pins: ShownPin[]; scale: number }): ReactElement[] =>
  pins.map((pin) => <Pin key={pin.kind + pin.id} pin={pin} scale={scale} />);

const centred: ViewStyle = { position: 'absolute', alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  room: { position: 'absolute', borderWidth: 2, paddingHorizontal: 3, paddingTop: 1 },
  handle: {
    ...centred,
    right: -HANDLE_SIZE / 2,
    bottom: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radius.pill,
  },
  pin: { ...centred, borderRadius: 6 },
  round: { borderRadius: radius.pill },
});
