import { allowanceReached, DAY, historyRoutes, usedBytes, type DataUse } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsMobileLine } from '@/hooks/modem-settings/useIsMobileLine';
import { useLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useLineQuery } from '@/hooks/useLineQuery';
import { radius, useTheme } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { SkeletonCard } from '../Skeleton';
import { Text } from '../Text';
import { DataPlanSheet } from './DataPlanSheet';

function Figures({ plan, month, previous }: DataUse): ReactElement {
  const { t } = useTranslation('modem-settings');
  const { colors } = useTheme();
  const format = useFormat();
  // Midnight on the line is the day before on a phone further west.
  const day = (midnight: string): string => format.dayMonth(Date.parse(midnight) + DAY / 2);
  const { used, forecastBytes } = month;
  if (!used) return <Text muted>{t('use.none', { from: day(month.from) })}</Text>;

  const total = t(`use.${used.certainty}`, { amount: format.bytes(usedBytes(month)) });
  const allowance = plan.allowanceBytes;
  const percent = allowance && Math.floor((100 * usedBytes(month)!) / allowance);
  const reached = allowanceReached(month, plan);
  const willExceed = (forecastBytes ?? 0) > (allowance ?? Infinity);
  const tone = reached === 100 ? 'bad' : reached || willExceed ? 'warn' : 'accent';
  return (
    <>
      <Text variant="lead">
        {allowance ? t('use.of', { used: total, allowance: format.bytes(allowance) }) : total}
      </Text>
      {percent !== null && (
        <View
          accessible
          role="img"
          aria-label={t('use.share', { percent: format.percent(percent) })}
          style={[styles.bar, { backgroundColor: colors.track }]}
        >
          <View
            style={[
              styles.bar,
              { width: `${Math.min(percent, 100)}%`, backgroundColor: colors[tone].fill },
            ]}
          />
        </View>
      )}
      {reached === 100 && <Text tone="bad">{t('use.spent')}</Text>}
      {forecastBytes !== null && (
        <Text>{t('use.forecast', { amount: format.bytes(forecastBytes), to: day(month.to) })}</Text>
      )}
      {willExceed && reached < 100 && <Text tone="warn">{t('use.willExceed')}</Text>}
      {previous.used && (
        <Text>
          {t(`use.previous.${previous.used.certainty}`, {
            amount: format.bytes(usedBytes(previous)),
          })}
        </Text>
      )}
      <Text variant="caption" muted>
        {t('use.period', {
          from: day(month.from),
          until: format.dateTime(used.until),
          down: format.bytes(used.downBytes),
          up: format.bytes(used.upBytes),
        })}{' '}
        {t('use.byModem')}
      </Text>
    </>
  );
}

/** What the line has carried this month. A mobile line can hold it against an allowance. */
export function DataUseCard(): ReactElement {
  const { t } = useTranslation('modem-settings');
  const errorText = useErrorText();
  const { data, error } = useLineQuery(historyRoutes.dataUse, { persist: true });
  const isOff = useLine().featuresOff?.includes('data-allowance');
  const takesPlan = (useIsMobileLine() || !!data?.plan.allowanceBytes) && !isOff;
  const [editing, setEditing] = useState(false);
  if (!data && !error) return <SkeletonCard />;
  return (
    <Card title={t('use.title')} icon="data-usage" testID="data-use">
      {data ? <Figures {...data} /> : <Text muted>{errorText(error)}</Text>}
      {data && takesPlan && (
        <Button
          variant="secondary"
          label={t(data.plan.allowanceBytes ? 'use.change' : 'use.set')}
          onPress={() => setEditing(true)}
        />
      )}
      {data && editing && <DataPlanSheet plan={data.plan} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: radius.pill } });
