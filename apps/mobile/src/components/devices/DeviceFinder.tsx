import { searchDevices, type DeviceEntry } from '@modem/core';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { DeviceSearch } from './DeviceSearch';

const PAGE = 20;

interface DeviceFinderProps {
  entries: DeviceEntry[];
  /** Goes round the rows. */
  frame?(rows: ReactNode): ReactNode;
  children(entry: DeviceEntry): ReactNode;
}

/** A search over devices, with a page of rows at a time, for choosing among them. */
export function DeviceFinder({
  entries,
  frame = (rows) => <View>{rows}</View>,
  children,
}: DeviceFinderProps): ReactElement {
  const { t } = useTranslation('devices');
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(PAGE);
  const found = searchDevices(entries, query, useDeviceWords());
  return (
    <>
      <DeviceSearch query={query} onChange={setQuery} />
      {frame(
        <>
          {found.slice(0, shown).map((entry) => (
            <Fragment key={entry.mac}>{children(entry)}</Fragment>
          ))}
          {found.length === 0 && <Row title={t('noMatch.search')} />}
          {found.length > shown && (
            <Row title={t('search.more')} onPress={() => setShown(shown + PAGE)} />
          )}
        </>,
      )}
    </>
  );
}
