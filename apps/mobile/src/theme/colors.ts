import { operator } from '@/config';

export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad';

export interface ToneColors {
  /** Shapes: bars, lines, dots. */
  fill: string;
  /** Brighter than `ink`: an icon needs a contrast of 3, where text needs 4.5. */
  icon: string;
  /** Text. Meets WCAG AA on the ground, on cards and on `tint`. */
  ink: string;
  /** A wash behind `ink`. */
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  ground: readonly [string, string, string];
  card: string;
  cardBorder: string;
  /** Opaque: sheets, dialogs and toasts. */
  surface: string;
  /** Inputs and secondary controls. */
  field: string;
  fieldBorder: string;
  divider: string;
  /** The empty part of a bar, gauge or switch. */
  track: string;
  tabBar: string;
  scrim: string;
  text: string;
  muted: string;
  /** Filled controls, under `onSolid` text. */
  solid: string;
  solidDanger: string;
  onSolid: string;
  /** Chart series in order. The first two are download and upload. */
  series: readonly [string, string, string, string];
}

export const BLOB_OPACITY = 0.12;

const tone = (fill: string, ink: string, icon = ink): ToneColors => ({
  fill,
  ink,
  icon,
  tint: `${fill}1F`,
});

const { brand, light, dark } = operator.colors;
const solids = { solid: brand, solidDanger: '#C81E1E', onSolid: '#FFFFFF' };

export const lightColors: Colors = {
  ...solids,
  ground: ['#F8FAFC', '#E2E8F0', '#CBD5E1'],
  card: '#FFFFFF99',
  cardBorder: '#FFFFFFCC',
  surface: '#F4F7FB',
  field: '#FFFFFFCC',
  fieldBorder: '#7C8AA0',
  divider: '#0F172A14',
  track: '#0F172A1A',
  tabBar: '#FFFFFFCC',
  scrim: '#0F172A73',
  text: '#0F172A',
  muted: '#434F63',
  neutral: tone('#64748B', '#3B475A'),
  accent: tone(light.accent, light.accentText),
  good: tone('#10B981', '#05573F', '#047857'),
  warn: tone('#F59E0B', '#7A3E06', '#B45309'),
  bad: tone('#EF4444', '#941A1A', '#C81E1E'),
  series: [light.accent, '#C026D3', '#0D9488', '#D97706'],
};

export const darkColors: Colors = {
  ...solids,
  ground: ['#111111', '#1A1A1A', '#222222'],
  card: '#FFFFFF14',
  cardBorder: '#FFFFFF12',
  surface: '#1E1F23',
  field: '#FFFFFF12',
  fieldBorder: '#82858C',
  divider: '#FFFFFF14',
  track: '#FFFFFF24',
  tabBar: '#1C1C1ED9',
  scrim: '#000000A6',
  text: '#FFFFFF',
  muted: '#B8B8BD',
  neutral: tone('#8E8E93', '#CFCFD4'),
  accent: tone(dark.accent, dark.accentText),
  good: tone('#32D74B', '#5BE370'),
  warn: tone('#FF9F0A', '#FFB845'),
  bad: tone('#FF453A', '#FFA099', '#FF7369'),
  series: [dark.accent, '#E879F9', '#2DD4BF', '#FBBF24'],
};
