import type { PlanPoint } from '@modem/core';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export interface PlanGesturesProps {
  scale: number;
  /** A finger is down, so the page must not scroll. */
  onHold(held: boolean): void;
  onDrag(start: PlanPoint, now: PlanPoint): void;
  onDrop(start: PlanPoint, end: PlanPoint): void;
  onCancel(): void;
  onTap?(point: PlanPoint): void;
}

function createGesture(props: PlanGesturesProps, touch: { start: PlanPoint }) {
  const inMetres = ({ x, y }: PlanPoint): PlanPoint => ({ x: x / props.scale, y: y / props.scale });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .maxPointers(1)
    .onBegin((event) => {
      touch.start = inMetres(event);
      props.onHold(true);
    })
    .onUpdate((event) => props.onDrag(touch.start, inMetres(event)))
    .onEnd((event, done) => (done ? props.onDrop(touch.start, inMetres(event)) : props.onCancel()))
    .onFinalize(() => props.onHold(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event, done) => void (done && props.onTap?.(inMetres(event))));
  return Gesture.Race(pan, tap);
}

/** A clear layer over the plan that reports touches in metres. */
export default function PlanGestures(props: PlanGesturesProps): ReactElement {
  const [touch] = useState({ start: { x: 0, y: 0 } });
  const { onHold } = props;
  useEffect(() => () => onHold(false), [onHold]);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={createGesture(props, touch)}>
        <View testID="plan-gestures" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
