import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { BarChart } from '@/components/charts/BarChart';
import { dialShare } from '@/components/charts/Gauge';
import { timeTicks, unbrokenRuns, valueTicks } from '@/components/charts/geometry';
import { Plot } from '@/components/charts/Plot';
import { TimeChart } from '@/components/charts/TimeChart';
import { renderScreen } from '../support/render';

const points = (...values) => values.map((value, index) => ({ at: index * 1000, value }));
const formatValue = (value) => `${value} dB`;

function touch(name, locationX) {
  const chart = screen.getByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX } });
}

test('a value axis has a few rising ticks that enclose the data', () => {
  const value = fc.integer({ min: -1e9, max: 1e9 }).map((n) => n / 8);
  fc.assert(
    fc.property(value, value, (a, b) => {
      const ticks = valueTicks(Math.min(a, b), Math.max(a, b));
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(a, b));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(a, b));
      expect(new Set(ticks).size).toBe(ticks.length);
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
    { seed: 1 },
  );
});

test('a nearly idle device has no half steps, which would be labelled as whole ones', () => {
  expect(valueTicks(0, 1.8)).toEqual([0, 1, 2]);
  expect(valueTicks(0, 0.3)).toEqual([0, 1]);
});

test("a day's time axis falls on round hours of the phone's clock", () => {
  const from = new Date(2026, 5, 10, 7, 23).getTime();
  const { ticks } = timeTicks(from, from + 86_400_000, 5);
  expect(ticks.map((at) => new Date(at).getHours())).toEqual([12, 18, 0, 6]);
});

test('a missing reading or a long silence breaks the line', () => {
  const series = [...points(1, 0, null, 3), { at: 60_000, value: 4 }];
  const values = unbrokenRuns(series, 5000).map((run) => run.map(({ value }) => value));
  expect(values).toEqual([[1, 0], [3], [4]]);
});

test('the dial spaces its stops evenly and stays within its ends', () => {
  expect([-1, 0, 5, 10, 55, 900].map((value) => dialShare(value, [0, 10, 100]))).toEqual([
    0, 0, 0.25, 0.5, 0.75, 1,
  ]);
});

test('a time chart is summarised, and reads out the touched point or its absence', () => {
  const series = [{ label: 'Margin', points: points(6, null, 9) }];
  renderScreen(<TimeChart label="Noise" series={series} formatValue={formatValue} />);
  const name = 'Noise. Margin: lowest 6 dB, highest 9 dB, latest 9 dB';
  expect(screen.getByText('Margin 9 dB')).toBeOnTheScreen();
  touch(name, 0);
  expect(screen.getByText('Margin 6 dB')).toBeOnTheScreen();
  touch(name, 170);
  expect(screen.getByText('Margin No reading')).toBeOnTheScreen();
});

test('a wobble does not fill a chart that has a least span', () => {
  const series = [{ label: 'RSRP', points: points(-87, -86, -87) }];
  renderScreen(<TimeChart label="Signal" series={series} formatValue={formatValue} minSpan={10} />);
  expect(screen.UNSAFE_getByType(Plot).props.ticks).toEqual([-95, -90, -85, -80]);
});

test('a bar chart tells a zero from a gap', () => {
  const bars = [0, 5, null].map((value, index) => ({ label: `${index}h`, values: [value] }));
  renderScreen(<BarChart label="Use" series={['Down']} bars={bars} formatValue={formatValue} />);
  touch('Use: highest 5 dB, 1h', 0);
  expect(screen.getByText('Down 0 dB')).toBeOnTheScreen();
  touch('Use: highest 5 dB, 1h', 300);
  expect(screen.getByText('Down No reading')).toBeOnTheScreen();
});
