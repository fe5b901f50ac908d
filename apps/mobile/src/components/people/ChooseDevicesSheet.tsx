import { belongsTo, sortDevices } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { DeviceFinder } from '@/components/devices/DeviceFinder';
import { Sheet } from '@/components/Sheet';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';
import { useErrorText } from '@/hooks/useErrorText';
import type { PersonProps } from './PersonStanding';

export function ChooseDevicesSheet({
  person,
  entries,
  home,
  onClose,
}: PersonProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const words = useDeviceWords();
  const errorText = useErrorText();
  const changes = usePeopleChanges();
  const [edited, setMacs] = useState<string[]>();
  const macs = edited ?? person.macs;
  const save = useMutation({
    mutationFn: () => changes.save(person.id, { ...person, macs }),
    onSuccess: onClose,
  });
  const ordered = sortDevices(entries, 'name', words.name).sort(
    (a, b) => Number(belongsTo(b, person)) - Number(belongsTo(a, person)),
  );

  return (
    <Sheet
      visible
      title={t('devices.choose')}
      dirty={!!edited}
      onClose={onClose}
      footer={
        <>
          {save.error && <Banner tone="bad" message={errorText(save.error)} />}
          <Button label={t('common:save')} busy={save.isPending} onPress={() => save.mutate()} />
        </>
      }
    >
      <DeviceFinder entries={ordered}>
        {(entry) => {
          const owner = home.ownerOf(entry);
          const checked = belongsTo(entry, { macs });
          const others = macs.filter((mac) => !entry.macs.includes(mac));
          return (
            <CheckRow
              title={words.name(entry)}
              subtitle={
                owner && owner !== person ? t('devices.theirs', { name: owner.name }) : undefined
              }
              checked={checked}
              onPress={() => setMacs(checked ? others : [...others, entry.mac])}
            />
          );
        }}
      </DeviceFinder>
    </Sheet>
  );
}
