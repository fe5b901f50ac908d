import type { Verdict } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import type { LiveChecks } from '@/hooks/line/useLiveChecks';
import { isInHome, isLineClear, useVerdictWords } from '@/hooks/line/useVerdictWords';
import { space, useTheme } from '@/theme';
import { openInTab } from '@/utils/open-in-tab';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, TONE_ICONS } from '../Icon';
import { Text } from '../Text';
import { GradedFigure } from './GradedFigure';
import { VerdictChain } from './VerdictChain';

interface VerdictCardProps {
  snapshot: { verdict: Verdict };
  /** Also lists all the evidence, the lesser faults and the notes. */
  detailed?: boolean;
  /** False on a screen that offers steps of its own. */
  withStep?: boolean;
  checks?: LiveChecks;
}

/** The answer to "is it my line or my Wi-Fi?", with its evidence and one thing to do. */
export function VerdictCard({
  snapshot: { verdict },
  detailed = false,
  withStep = true,
  checks,
}: VerdictCardProps): ReactElement {
  const { t } = useTranslation('line');
  const { colors } = useTheme();
  const words = useVerdictWords(useGivenNames());
  const { tone, title, detail } = words.headline(verdict, checks?.unchecked);
  const mayChange = checks?.underWay && isLineClear(verdict) && verdict.culprit !== 'operator';
  // One line for both, so that the card keeps its height as the checks end.
  const caption = mayChange ? t('verdict.checking') : words.since(verdict);
  const step = withStep ? words.step(verdict) : null;
  const action = step?.action;
  const evidence = detailed
    ? verdict.evidence
    : verdict.evidence.filter(({ grade }) => grade === 'poor').slice(0, 1);
  // One weak device must not hide another that fills the line.
  const others = verdict.findings
    .slice(1)
    .filter(({ severity }) => detailed || (severity === 'fault' && isInHome(verdict)));

  return (
    <Card testID="verdict">
      <View aria-live="polite" style={styles.sentence}>
        <View style={styles.icon}>
          <Icon name={TONE_ICONS[tone]} size={24} tone={tone} />
        </View>
        <View style={styles.words}>
          <Text variant="lead" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text muted>{detail}</Text>
          {caption && (
            <Text variant="caption" muted>
              {caption}
            </Text>
          )}
        </View>
      </View>

      <View style={styles.chain}>
        <VerdictChain chain={verdict.chain} culprit={verdict.culprit} />
      </View>

      {verdict.culprit !== 'none' && evidence.length > 0 && (
        <View style={styles.evidence}>
          {evidence.map((figure) => (
            <GradedFigure key={figure.id} figure={figure} />
          ))}
        </View>
      )}

      {step && (
        <View style={[styles.step, { borderColor: colors.divider }]}>
          {detailed && (
            <Text variant="overline" muted>
              {t('verdict.nextStep')}
            </Text>
          )}
          <Text>{step.advice}</Text>
          {action && (
            <Button
              label={action.label}
              variant="secondary"
              compact
              onPress={() => openInTab(action.href)}
            />
          )}
        </View>
      )}

      {others.length > 0 && (
        <Text variant="overline" muted>
          {t('verdict.also')}
        </Text>
      )}
      {others.map((finding) => {
        const sentences = words.finding(finding);
        const isFault = finding.severity === 'fault';
        return (
          <View key={finding.code} style={styles.sentence}>
            <Icon name={isFault ? 'error' : 'info'} size={20} tone={isFault ? 'bad' : 'warn'} />
            <View style={styles.words}>
              <Text variant="label">{sentences.title}</Text>
              <Text variant="caption" muted>
                {sentences.detail}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 1 },
  words: { flex: 1, gap: space.xs },
  chain: { paddingTop: space.sm },
  evidence: { marginVertical: -space.xs },
  step: { gap: space.sm, paddingTop: space.gap, borderTopWidth: 1 },
});
