import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/theme';

/** A browser's SVG text is serif unless told otherwise. */
const fontFamily = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

/** Near enough to size a gutter, since SVG text cannot be measured before it is drawn. */
export const labelWidth = (label: string): number =>
  (label.length + (label.includes('%') ? 1 : 0)) * 6;

interface AxisLabelProps {
  x: number;
  /** Of the text's middle. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

export function AxisLabel({ x, y, anchor = 'middle', children }: AxisLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + 4}
      textAnchor={anchor}
      fontSize={11}
      fontFamily={fontFamily}
      fill={colors.muted}
    >
      {children}
    </SvgText>
  );
}
