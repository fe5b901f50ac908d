import type { Availability, LineHistory } from '@modem/core';
import { scaleLinear } from 'd3-scale';

type Doc = PDFKit.PDFDocument;

export const INK = '#0F172A';
export const MUTED = '#434F63';
export const ACCENT = '#2563EB';
export const RULE = '#CBD5E1';
const STATE_COLORS: Record<Availability, string> = {
  up: '#10B981',
  down: '#B91C1C',
  restart: ACCENT,
  unobserved: RULE,
};

export interface TimeAxis {
  from: number;
  to: number;
  label(ms: number): string;
}

export interface Chart {
  title: string;
  /** In time order. A null is a gap. */
  points: { at: number; value: number | null }[];
  /** Single measurements are dots above zero, and a figure that is always there is a line. */
  dots?: boolean;
  guides?: { value: number; label: string }[];
}

const GUTTER = 34;
const PLOT_HEIGHT = 80;
const TIME_MARKS = [0, 0.25, 0.5, 0.75, 1];

export function makeRoom(doc: Doc, height: number): void {
  if (doc.y + height > doc.page.maxY()) doc.addPage();
}

const timeScale = ({ page }: Doc, { from, to }: TimeAxis) =>
  scaleLinear([from, to], [page.margins.left + GUTTER, page.width - page.margins.right]).clamp(
    true,
  );

/** Writes beside the drawing, without moving to another line or page. */
function mark(doc: Doc, text: string, x: number, y: number, anchor: number): void {
  doc.fontSize(7).fillColor(MUTED);
  doc.text(text, x - anchor * doc.widthOfString(text), y, { lineBreak: false });
}

function markTimes(doc: Doc, axis: TimeAxis, y: number): void {
  for (const share of TIME_MARKS) {
    const at = axis.from + share * (axis.to - axis.from);
    mark(doc, axis.label(at), timeScale(doc, axis)(at), y, share);
  }
}

function continueAt(doc: Doc, y: number): void {
  Object.assign(doc, { x: doc.page.margins.left, y });
}

export function drawStrip(
  doc: Doc,
  axis: TimeAxis,
  spans: LineHistory['spans'],
  names: Record<Availability, string>,
): void {
  makeRoom(doc, 60);
  const [x, top] = [timeScale(doc, axis), doc.y + 6];
  // Trouble is drawn last, taller and at least a point wide, so that it shows in grey too.
  for (const isTrouble of [false, true]) {
    for (const { from, to, state } of spans.filter((one) => (one.state === 'down') === isTrouble)) {
      const inset = isTrouble ? 0 : 4;
      doc.rect(x(from), top + inset, Math.max(1, x(to) - x(from)), 20 - 2 * inset);
      doc.fill(STATE_COLORS[state]);
    }
  }
  markTimes(doc, axis, top + 23);
  Object.entries(STATE_COLORS).forEach(([state, color], index) => {
    const left = x(axis.from) + 100 * index;
    doc.rect(left, top + 36, 6, 6).fill(color);
    mark(doc, names[state as Availability], left + 9, top + 36, 0);
  });
  continueAt(doc, top + 50);
}

export function drawChart(
  doc: Doc,
  axis: TimeAxis,
  { title, points, dots, guides = [] }: Chart,
): void {
  makeRoom(doc, PLOT_HEIGHT + 50);
  doc.fontSize(9).fillColor(INK).text(title);
  const values = [...points, ...guides].flatMap(({ value }) => value ?? []);
  const [x, top] = [timeScale(doc, axis), doc.y + 10];
  const domain = [
    dots ? 0 : Math.min(...values.map((value) => value && value - 1)),
    Math.max(...values) + 1,
  ];
  const y = scaleLinear(domain, [top + PLOT_HEIGHT, top]).nice(4);
  const across = (value: number): Doc =>
    doc.moveTo(x(axis.from), y(value)).lineTo(x(axis.to), y(value));

  doc.lineWidth(0.5);
  for (const tick of y.ticks(4)) {
    across(tick).stroke(RULE);
    mark(doc, String(tick), x(axis.from) - 4, y(tick) - 3, 1);
  }
  for (const { value, label } of guides) {
    across(value).dash(3, { space: 3 }).stroke(INK).undash();
    mark(doc, label, x(axis.to), y(value) - 8, 1);
  }
  doc.lineWidth(dots ? 3.5 : 1.2).lineCap('round');
  points.forEach(({ at, value }, index) => {
    if (value === null) return;
    const previous = points[index - 1];
    const isJoined = !dots && previous && previous.value !== null;
    if (!isJoined) doc.moveTo(x(at), y(value));
    doc.lineTo(x(at), y(value));
  });
  doc.stroke(ACCENT);
  markTimes(doc, axis, top + PLOT_HEIGHT + 4);
  continueAt(doc, top + PLOT_HEIGHT + 22);
}
