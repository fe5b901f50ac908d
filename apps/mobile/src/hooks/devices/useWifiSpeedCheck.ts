import { estimateDevicePath, expectedSpeed, judgeSpeed, testStatusOf } from '@modem/core';
import type {
  DeviceEntry,
  DeviceReading,
  Reading,
  SpeedData,
  SpeedMeasurement,
  TestResultOf,
  WifiSpeedEstimate,
} from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveTestResult } from '@/hooks/line-tests/test-results';
import { toast } from '@/stores/toast.store';
import { useSnapshot } from '../modem/useSnapshot';
import { useOpenLine } from '../session/useLine';
import { useErrorText } from '../useErrorText';
import { useDeviceWords } from './useDeviceWords';

interface WifiPath {
  reading: DeviceReading | undefined;
  expected: SpeedData['expected'];
  estimate: WifiSpeedEstimate | null;
}

type Outcome = Pick<
  TestResultOf<'wifi'>['data'],
  'downMbps' | 'upMbps' | 'pingMs' | 'measured' | 'limit'
>;

export interface WifiSpeedCheck extends WifiPath {
  busy: boolean;
  /** Reads the link rate from the modem again, and saves the estimate. */
  estimateAgain(): void;
  saveMeasurement(measurement: SpeedMeasurement): void;
}

export function useWifiSpeedCheck(entry: DeviceEntry): WifiSpeedCheck {
  const { t } = useTranslation('devices');
  const errorText = useErrorText();
  const name = useDeviceWords().name(entry);
  const { record: line, picture, checks } = useOpenLine();

  function pathIn(snapshot: Reading | null): WifiPath {
    const reading = snapshot?.devices?.find(({ mac }) => mac === entry.reading?.mac);
    const expected = expectedSpeed(snapshot?.line ?? null, line);
    return {
      reading,
      expected,
      estimate: estimateDevicePath(reading, snapshot?.repeaters, expected),
    };
  }

  async function save({ reading }: WifiPath, outcome: Outcome): Promise<void> {
    const { linkDownKbps = null, rssiDbm = null } = reading ?? {};
    const data = {
      ...outcome,
      mac: entry.mac,
      name,
      rssiDbm,
      linkMbps: linkDownKbps && linkDownKbps / 1000,
    };
    const status = testStatusOf(entry.quality?.grade ?? 'unknown');
    await saveTestResult(
      line.id,
      { kind: 'wifi', status, data },
      { ranOn: outcome.measured ? 'phone' : 'modem' },
    );
  }

  async function estimateAgain(): Promise<void> {
    const { devices } = await checks.read(['devices']);
    const path = pathIn({ ...picture.getState().present, devices });
    if (!path.estimate) return toast(t('speed.noReading'), 'warn');
    const { kbps, limit } = path.estimate;
    await save(path, { downMbps: kbps / 1000, upMbps: null, pingMs: null, measured: false, limit });
    toast(t('speed.saved'), 'good');
  }

  function saveMeasurement(measurement: SpeedMeasurement): Promise<void> {
    const path = pathIn(picture.getState().present);
    const { data } = judgeSpeed(measurement, path.expected, {
      estimate: path.estimate,
      modemMbps: null,
    });
    const { downMbps, upMbps, pingMs, limit } = data;
    return save(path, { downMbps, upMbps, pingMs, limit, measured: true });
  }

  const work = useMutation({
    mutationFn: (measurement: SpeedMeasurement | null) =>
      measurement ? saveMeasurement(measurement) : estimateAgain(),
    onError: (error) => toast(errorText(error), 'bad'),
  });
  return {
    ...pathIn(useSnapshot().snapshot),
    busy: work.isPending,
    estimateAgain: () => work.mutate(null),
    saveMeasurement: work.mutate,
  };
}
