import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Tone, typeScale, useTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  muted?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  muted,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const color = tone ? colors[tone].ink : muted ? colors.muted : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
