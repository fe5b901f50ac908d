import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { type Tone, useTheme } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** The shape that goes with each tone, so that colour never speaks alone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  accent: 'info',
  good: 'check-circle',
  warn: 'warning',
  bad: 'error',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: the control or text beside it carries the label. */
export function Icon({ name, size = 22, tone, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? (tone ? colors[tone].icon : colors.muted)}
      selectable={false}
    />
  );
}
