import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 36, round }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.28),
        backgroundColor: colors[tone].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * (round ? 0.48 : 0.58))} />
    </View>
  );
}
