import { FINDINGS, type CheckupAdvice, type CheckupCheck, type TestResultOf } from '@modem/core';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScoreRing } from '@/components/charts/ScoreRing';
import { GradeBadge } from '@/components/GradeBadge';
import { STATUS_TONES } from '@/components/line-tests/looks';
import { Text } from '@/components/Text';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import { useVerdictWords } from '@/hooks/line/useVerdictWords';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { openInTab } from '@/utils/open-in-tab';

const ICONS = { line: 'timeline', wifi: 'wifi', devices: 'devices', firmware: 'memory' } as const;
const ADVICE_SCREENS: Record<CheckupAdvice, Href> = {
  'open-network': '/modem/wifi',
  'old-security': '/modem/wifi',
  'new-firmware': '/modem',
};

function Check({
  check: { area, grade, findings, advice },
}: {
  check: CheckupCheck;
}): ReactElement {
  const { t } = useTranslation('checkup');
  const words = useVerdictWords(useGivenNames());
  const issues = [
    ...findings.map((finding) => {
      const nextStep = FINDINGS[finding.code].step;
      const step = words.step({ nextStep, findings: [finding] });
      return { title: words.finding(finding).title, detail: step?.advice, action: step?.action };
    }),
    ...advice.map((code) => ({
      title: t(`advice.${code}.title`),
      detail: t(`advice.${code}.detail`),
      action: { label: t(`advice.${code}.action`), href: ADVICE_SCREENS[code] },
    })),
  ];
  return (
    <Card
      testID={`check-${area}`}
      icon={ICONS[area]}
      title={t(`area.${area}`)}
      accessory={
        <GradeBadge grade={grade} label={grade === 'unknown' ? t('skipped') : undefined} />
      }
    >
      {issues.map(({ title, detail, action }) => (
        <View key={title} style={styles.issue}>
          <Text variant="label">{title}</Text>
          <Text muted>{detail}</Text>
          {action && (
            <Button
              compact
              variant="secondary"
              label={action.label}
              onPress={() => openInTab(action.href)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

export function CheckupScore({ result }: { result: TestResultOf<'checkup'> }): ReactElement {
  const { t } = useTranslation('checkup');
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { status, startedAt, data } = result;
  const partial = status === 'warn' && !data.checks.some(({ grade }) => /fair|poor/.test(grade));
  return (
    <View aria-live="polite" style={styles.score}>
      <ScoreRing label={t('score')} score={data.score} tone={STATUS_TONES[status]} />
      <View style={[styles.words, { flexBasis: 150 * fontScale }]}>
        <Text variant="lead">{t(`status.${partial ? 'partial' : status}`)}</Text>
        <Text muted>{t('when', { when: format.dateTime(startedAt) })}</Text>
      </View>
    </View>
  );
}

export const CheckupChecks = ({ checks }: { checks: CheckupCheck[] }): ReactElement[] =>
  checks.map((check) => <Check key={check.area} check={check} />);

const styles = StyleSheet.create({
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  issue: { gap: space.sm },
});
