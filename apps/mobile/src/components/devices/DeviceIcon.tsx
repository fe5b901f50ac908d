import type { DeviceType } from '@modem/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, useTheme } from '@/theme';

/** Outlines on a 24-unit grid. */
const OUTLINES: Record<DeviceType, string> = {
  phone:
    'M9 2.5h6a2.5 2.5 0 0 1 2.5 2.5v14a2.5 2.5 0 0 1-2.5 2.5H9A2.5 2.5 0 0 1 6.5 19V5A2.5 2.5 0 0 1 9 2.5zM10.5 5.5h3',
  tablet: 'M6 2.5h12a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM10 18.5h4',
  computer: 'M4.5 15.5V6.5A1.5 1.5 0 0 1 6 5h12a1.5 1.5 0 0 1 1.5 1.5v9zM2 19h20',
  tv: 'M3.5 5h17A1.5 1.5 0 0 1 22 6.5v9a1.5 1.5 0 0 1-1.5 1.5h-17A1.5 1.5 0 0 1 2 15.5v-9A1.5 1.5 0 0 1 3.5 5zM7 17l-1 3M17 17l1 3',
  console:
    'M7.5 6h9a4 4 0 0 1 4 3.3l1.2 6.5a2.6 2.6 0 0 1-4.6 2L15.5 16h-7l-1.6 1.8a2.6 2.6 0 0 1-4.6-2l1.2-6.5A4 4 0 0 1 7.5 6zM8 9.2v3.6M6.2 11h3.6M15 12h.1M17.2 10h.1',
  speaker:
    'M7 2.5h10a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM8.5 14.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M12 7h.1',
  camera:
    'M4 6.5h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM16 10.5l5.5-2.5v8L16 13.5',
  printer:
    'M7 8V3.5h10V8M7 17H4.5A1.5 1.5 0 0 1 3 15.5V10a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v5.5a1.5 1.5 0 0 1-1.5 1.5H17M7 13.5h10v7H7z',
  watch:
    'M9 6.5h6A2.5 2.5 0 0 1 17.5 9v6a2.5 2.5 0 0 1-2.5 2.5H9A2.5 2.5 0 0 1 6.5 15V9A2.5 2.5 0 0 1 9 6.5zM9 6.5l.6-4h4.8l.6 4M9 17.5l.6 4h4.8l.6-4M12 10v2.3h1.8',
  storage:
    'M4.5 4h15A1.5 1.5 0 0 1 21 5.5v13a1.5 1.5 0 0 1-1.5 1.5h-15A1.5 1.5 0 0 1 3 18.5v-13A1.5 1.5 0 0 1 4.5 4zM3 12h18M7 8h.1M7 16h.1M12 8h5M12 16h5',
  gadget:
    'M7.5 6h9A1.5 1.5 0 0 1 18 7.5v9a1.5 1.5 0 0 1-1.5 1.5h-9A1.5 1.5 0 0 1 6 16.5v-9A1.5 1.5 0 0 1 7.5 6zM10 3v3M14 3v3M10 18v3M14 18v3M3 10h3M3 14h3M18 10h3M18 14h3M10.5 10.5h3v3h-3z',
  other: 'M12 3l8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5l8-4.5M12 12v9',
};

function drawing(type: DeviceType, colour: string): string {
  const stroke = `stroke="${colour}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 24 24"><path fill="none" ${stroke} d="${OUTLINES[type]}"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

interface DeviceIconProps {
  type: DeviceType;
  tone?: Tone;
  size?: number;
}

/** Decoration: the name beside it carries the meaning. */
export function DeviceIcon({ type, tone = 'accent', size = 40 }: DeviceIconProps): ReactElement {
  const { tint, ink } = useTheme().colors[tone];
  const tile = { width: size, height: size, borderRadius: size * 0.28, padding: size * 0.2 };
  return (
    <View aria-hidden style={[tile, { backgroundColor: tint }]}>
      <Image source={{ uri: drawing(type, ink) }} alt="" style={{ flex: 1 }} />
    </View>
  );
}
