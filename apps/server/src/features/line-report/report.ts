// Each field is named here, so that no password, address, network name or device name can slip in.
import { buffer } from 'node:stream/consumers';
import {
  againstMinimum,
  MINUTE,
  SECOND,
  wordEpisode,
  wordMinutes,
  type Episode,
  type Language,
  type LineHistory,
  type ModemInfo,
  type TestResultOf,
} from '@modem/core';
import PDFDocument from 'pdfkit';
import type { LineRecord } from '../../platform/customers/schema';
import { ACCENT, drawChart, drawStrip, INK, makeRoom, MUTED, RULE, type TimeAxis } from './charts';
import { REPORT_WORDS, type ReportWords } from './words';

export interface ReportContents {
  line: LineRecord;
  modem: ModemInfo | null;
  history: LineHistory;
  /** Both newest first. */
  episodes: Episode[];
  tests: TestResultOf<'speed'>[];
  certifiedTestUrl: string | undefined;
}

const MAX_ROWS = 150;

function createPage(language: Language, { line, history }: ReportContents) {
  const words = REPORT_WORDS[language];
  const doc = new PDFDocument({
    size: 'A4',
    margin: 48,
    lang: language,
    info: { Title: words.title },
  });
  const locale = language === 'en' ? 'en-GB' : language;
  const times = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: line.timeZone,
  });
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const when = (at: string | number): string => times.format(new Date(at));
  const axis: TimeAxis = {
    from: Date.parse(history.from),
    to: Date.parse(history.to),
    label: when,
  };

  const note = (text: string, link?: string): void => {
    doc.fontSize(9).fillColor(link ? ACCENT : MUTED);
    doc.text(text, { link, paragraphGap: 3 });
  };
  return {
    doc,
    language,
    words,
    axis,
    when,
    note,
    number: (value: number | null): string => (value === null ? '–' : numbers.format(value)),
    heading(text: string, size = 13): void {
      makeRoom(doc, 80);
      doc.moveDown().font('Helvetica-Bold').fontSize(size).fillColor(INK);
      doc.text(text, { paragraphGap: 4 }).font('Helvetica');
    },
    table(rows: string[][], widths: (number | '*')[]): void {
      doc.fontSize(9).fillColor(INK);
      doc.table({
        data: rows.slice(0, MAX_ROWS),
        columnStyles: widths,
        defaultStyle: { border: [0, 0, 0.5, 0], borderColor: RULE, padding: [4, 6, 2, 0] },
      });
      doc.moveDown(0.6);
      if (rows.length > MAX_ROWS) note(`${words.earlier}: ${rows.length - MAX_ROWS}`);
    },
  };
}
type Page = ReturnType<typeof createPage>;

const FACT_WIDTHS = [180, '*'] as [number, '*'];
const toMbps = (kbps: number | null): number | null => kbps && kbps / 1000;
const lengthOf = (ms: number): string => wordMinutes(Math.max(1, Math.round(ms / MINUTE)));

function drawHeader(page: Page, { line, modem, history, certifiedTestUrl }: ReportContents): void {
  const { words, when, number } = page;
  const rates = (label: string, ...kbps: (number | null)[]): string[][] =>
    kbps.some(Boolean) ? [[label, `${kbps.map(toMbps).map(number).join(' / ')} Mbit/s`]] : [];
  // The standard fonts hold only Latin letters.
  const model = [modem?.model, modem?.firmware]
    .filter(Boolean)
    .join(', ')
    .replace(/[^ -~]/g, '?');
  page.heading(words.title, 20);
  page.table(
    [
      [words.line, `${line.number}, ${line.technology}`],
      ...(model ? [[words.modem, model.slice(0, 100)]] : []),
      ...rates(words.plan, line.planDownKbps, line.planUpKbps),
      ...rates(words.minimum, line.minDownKbps, line.minUpKbps),
      [words.period, `${when(history.from)} – ${when(history.to)} (${line.timeZone})`],
    ],
    FACT_WIDTHS,
  );
  page.note(words.notCertificate);
  if (certifiedTestUrl) page.note(`${words.certified} ${certifiedTestUrl}`, certifiedTestUrl);
}

function drawAvailability(page: Page, { line, history }: ReportContents): void {
  const { words, number } = page;
  const { observedPercent, availabilityPercent: available, downS } = history;
  page.heading(words.availability);
  page.table(
    [
      [words.observed, `${number(observedPercent)}%`],
      [words.available, available === null ? number(null) : `${number(available)}%`],
      [words.downtime, downS ? lengthOf(downS * SECOND) : wordMinutes(0)],
    ],
    FACT_WIDTHS,
  );
  drawStrip(page.doc, page.axis, history.spans, words.states);
  page.note(line.acsId ? words.timesNote : words.phoneOnly);
}

function drawTroubles(page: Page, { history, episodes }: ReportContents): void {
  const { words, when } = page;
  const drops = history.drops.flatMap(({ startedAt, endedAt, cause, lengthS, atLeast }) => {
    const length = `${atLeast ? words.atLeast : words.upTo} ${lengthOf(lengthS * SECOND)}`;
    if (cause === 'restart') return [];
    return [[when(startedAt), words.causes[cause], endedAt ? length : words.ongoing]];
  });
  page.heading(words.drops);
  if (drops.length) page.table(drops, [105, '*', 100]);
  else page.note(words.noDrops);

  const troubles = episodes.map((episode) => {
    const { from, to, atLeast } = episode;
    const { title, cause } = wordEpisode(episode, page.language);
    const length = to && lengthOf(Date.parse(to) - Date.parse(from));
    const hedged = length && (atLeast ? `${words.atLeast} ${length}` : length);
    return [when(from), title, cause, hedged ?? words.ongoing];
  });
  page.heading(words.episodes);
  if (troubles.length) page.table(troubles, [105, '*', 135, 100]);
  else page.note(words.noEpisodes);
}

function drawFigures({ doc, axis, words, heading }: Page, { history }: ReportContents): void {
  const charts = Object.entries(words.metrics).flatMap(([metric, title]) => {
    const series = history.series[metric as keyof ReportWords['metrics']];
    const points = series?.map(({ at, mean }) => ({
      at,
      value: metric === 'syncDown' ? toMbps(mean) : mean,
    }));
    return points ? { title, points } : [];
  });
  if (!charts.length) return;
  makeRoom(doc, 180);
  heading(words.figures);
  for (const chart of charts) drawChart(doc, axis, chart);
}

function drawTests(page: Page, { line, tests }: ReportContents): void {
  const { doc, words, number } = page;
  if (tests.length) makeRoom(doc, 180);
  page.heading(words.tests);
  if (!tests.length) return page.note(words.noTests);

  const limits = { plan: line.planDownKbps, minimum: line.minDownKbps };
  drawChart(doc, page.axis, {
    title: words.download,
    dots: true,
    points: tests.map(({ startedAt, data }) => ({
      at: Date.parse(startedAt),
      value: data.downMbps,
    })),
    guides: (['plan', 'minimum'] as const).flatMap((name) =>
      limits[name] ? { value: limits[name] / 1000, label: words.guides[name] } : [],
    ),
  });
  const outcomes = tests.map(({ data }) => againstMinimum(data, line));
  if (outcomes.some(Boolean)) {
    page.note(
      `${words.missed}: ${outcomes.filter((one) => one === 'missed').length} / ${tests.length}`,
    );
  }
  const rows = tests.map(({ startedAt, ranOn, data: { downMbps, upMbps } }, index) => [
    page.when(startedAt),
    `${number(downMbps)} / ${number(upMbps)}`,
    limits.plan ? `${Math.round((100_000 * downMbps) / limits.plan)}%` : number(null),
    words.ranOn[ranOn],
    outcomes[index] ? words.against[outcomes[index]] : number(null),
  ]);
  page.table([words.testColumns, ...rows], [105, '*', 80, 80, 100]);
}

export function drawReport(language: Language, contents: ReportContents): Promise<Buffer> {
  const page = createPage(language, contents);
  for (const draw of [drawHeader, drawAvailability, drawTroubles, drawFigures, drawTests]) {
    draw(page, contents);
  }
  page.doc.end();
  return buffer(page.doc);
}
