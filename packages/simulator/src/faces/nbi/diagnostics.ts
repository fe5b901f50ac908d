import { isIP } from 'node:net';
import { SECOND } from '@modem/core';
import type { Home } from '../../home/home';
import { dateTime, stored, writable, type Parameters } from './parameters';

const DOWNLOAD_MS = 3 * SECOND;
const SCAN_MS = 2 * SECOND;

interface Run {
  takesMs: number;
  state: string;
  results?: Parameters;
}

/** One diagnostics object. It shows `Requested` until its run has taken its time. */
function diagnostic(home: Home, start: () => Run): () => Parameters {
  let last: Run = { takesMs: 0, state: 'None' };
  let endsAt = 0;
  return () => {
    const running = home.clock.now() < endsAt;
    const DiagnosticsState = writable(running ? 'Requested' : last.state, (value, { starts }) => {
      starts.push(() => {
        last = start();
        endsAt = home.clock.now() + last.takesMs;
      });
      return value === 'Requested';
    });
    return { DiagnosticsState, ...(!running && last.results) };
  };
}

export type Diagnostics = Record<'download' | 'upload' | 'ping' | 'scan', () => Parameters>;

/**
 * Nothing is fetched or sent: the results follow from the line. A name under `.invalid` never
 * resolves, and an address in 192.0.2.0/24 never answers.
 */
export function createDiagnostics(home: Home): Diagnostics {
  const settings = { download: '', upload: '', length: 0, host: '', count: 4 };
  const unresolved = (host: string): boolean =>
    !isIP(host) && (!home.line().dnsWorks || !host || host.endsWith('.invalid'));
  const silent = (host: string): boolean => host.startsWith('192.0.2.');
  const failure = (state: string): Run => ({ takesMs: SECOND / 2, state });

  function transfer(url: string, takesMs: number, results: Parameters): Run {
    const host = URL.canParse(url) ? new URL(url).hostname : '';
    if (unresolved(host)) return failure('Error_CannotResolveHostName');
    if (silent(host)) return failure('Error_InitConnectionFailed');
    const now = home.clock.now();
    const times = { BOMTime: dateTime(now), EOMTime: dateTime(now + takesMs) };
    return { takesMs, state: 'Completed', results: { ...times, ...results } };
  }

  const download = diagnostic(home, () => {
    const TestBytesReceived = Math.round((home.line().capacityDownKbps * DOWNLOAD_MS) / 8);
    return transfer(settings.download, DOWNLOAD_MS, { TestBytesReceived });
  });
  const upload = diagnostic(home, () => {
    const takesMs = Math.ceil((settings.length * 8) / home.line().capacityUpKbps);
    return transfer(settings.upload, takesMs, { TestBytesSent: settings.length });
  });
  const ping = diagnostic(home, () => {
    if (unresolved(settings.host)) return failure('Error_CannotResolveHostName');
    const { delayMs, lossShare } = home.line();
    const answered = silent(settings.host) ? 0 : Math.round(settings.count * (1 - lossShare));
    const ms = answered && delayMs;
    const results = {
      SuccessCount: answered,
      FailureCount: settings.count - answered,
      MinimumResponseTime: ms && ms - 1,
      AverageResponseTime: ms,
      MaximumResponseTime: ms && ms + 2,
    };
    return { takesMs: SECOND / 2, state: 'Complete', results };
  });
  const scan = diagnostic(home, () => {
    const Result = home.neighbours().map(({ ssid, bssid, band, channel, rssiDbm }) => ({
      SSID: ssid,
      BSSID: bssid,
      OperatingFrequencyBand: `${band}GHz`,
      Channel: channel,
      SignalStrength: rssiDbm,
    }));
    return { takesMs: SCAN_MS, state: 'Complete', results: { Result } };
  });

  return {
    download: () => ({ ...download(), DownloadURL: stored(settings, 'download') }),
    upload: () => ({
      ...upload(),
      UploadURL: stored(settings, 'upload'),
      TestFileLength: stored(settings, 'length'),
    }),
    ping: () => ({
      ...ping(),
      Host: stored(settings, 'host'),
      NumberOfRepetitions: stored(settings, 'count'),
    }),
    scan,
  };
}
