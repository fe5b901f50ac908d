import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDevices } from '@/hooks/devices/useDevices';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useThisPhone } from '@/hooks/devices/useThisPhone';
import { space, TARGET } from '@/theme';

const AT_FIRST = 8;

/** Devices by the names that the customer knows them by. */
export function DeviceNames({ macs }: { macs: readonly string[] }): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useDeviceWords();
  const phone = useThisPhone();
  const { entries } = useDevices({ live: false });
  const [all, setAll] = useState(false);

  const byMac = new Map(entries?.flatMap((entry) => entry.macs.map((mac) => [mac, entry])));
  const listed = [...macs]
    .sort((a, b) => Number(b === phone?.mac) - Number(a === phone?.mac))
    .slice(0, all ? undefined : AT_FIRST);
  function nameOf(mac: string): string {
    const entry = byMac.get(mac);
    if (mac === phone?.mac) return t('review.thisPhone');
    return entry ? words.name(entry) : mac.toUpperCase();
  }

  return (
    <View style={styles.names}>
      {listed.map((mac) => (
        <Badge key={mac} label={nameOf(mac)} tone={mac === phone?.mac ? 'accent' : 'neutral'} />
      ))}
      {listed.length < macs.length && (
        <Touchable style={styles.more} onPress={() => setAll(true)}>
          <Text variant="label" tone="accent">
            {t('review.more', { count: macs.length - listed.length })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  more: {
    minHeight: TARGET,
    justifyContent: 'center',
    marginVertical: -10,
    paddingHorizontal: space.sm,
  },
});
