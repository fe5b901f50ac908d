import { deviceRoutes, peopleRoutes } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { toast } from '@/stores/toast.store';
import { useErrorText } from '../useErrorText';
import { useLineMutation } from '../useLineQuery';

const REFRESHES = {
  refreshes: [
    deviceRoutes.directory,
    deviceRoutes.history,
    deviceRoutes.activity,
    peopleRoutes.household,
  ],
};

export interface MergeDevices {
  busy: boolean;
  merge(mac: string, other: string): void;
  separate(mac: string, alias: string): void;
}

/** Each tells the customer how it went. */
export function useMergeDevices(): MergeDevices {
  const { t } = useTranslation('devices');
  const errorText = useErrorText();
  const merge = useLineMutation(deviceRoutes.merge, REFRESHES);
  const unmerge = useLineMutation(deviceRoutes.unmerge, REFRESHES);
  const report = (work: Promise<void>, done: string): void =>
    void work.then(
      () => toast(done, 'good'),
      (error) => toast(errorText(error), 'bad'),
    );
  return {
    busy: merge.isPending || unmerge.isPending,
    merge: (mac, other) =>
      report(merge.mutateAsync({ params: { mac }, body: { mac: other } }), t('merge.done')),
    separate: (mac, alias) =>
      report(unmerge.mutateAsync({ params: { mac, alias } }), t('merge.undone')),
  };
}
