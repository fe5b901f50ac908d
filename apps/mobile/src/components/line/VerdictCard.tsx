import type { BlindSpot, Verdict } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import { isInHome, isLineClear, useVerdictWords } from '@/hooks/line/useVerdictWords';
import { useConnection } from '@/hooks/modem/useConnection';
import { liveValue, type Claim } from '@/services/line/claims';
import { PastContext, space, useTheme } from '@/theme';
import { openInTab } from '@/utils/open-in-tab';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, TONE_ICONS } from '../Icon';
import { OfflineHelp } from '../support/OfflineHelp';
import { Text } from '../Text';
import { GradedFigure } from './GradedFigure';
import { VerdictChain } from './VerdictChain';

interface VerdictCardProps {
  claim: Claim<Verdict>;
  /** Also lists all the evidence, the lesser faults and the notes. */
  detailed?: boolean;
  /** False on a screen that offers steps of its own. */
  withStep?: boolean;
  /** The checks that are still under way. */
  awaited?: BlindSpot[];
}

const NOTHING_KNOWN: Pick<Verdict, 'nextStep' | 'findings'> = {
  nextStep: 'join-wifi',
  findings: [],
};

/** The answer to "is it my line or my Wi-Fi?", with its evidence and one thing to do. */
export function VerdictCard({
  claim,
  detailed = false,
  withStep = true,
  awaited = [],
}: VerdictCardProps): ReactElement {
  const { t } = useTranslation('line');
  const { colors } = useTheme();
  const words = useVerdictWords(useGivenNames());
  const { tone, title, detail } = words.headline(claim, awaited);
  const verdict = liveValue(claim);
  const mayChange = verdict
    ? awaited.length > 0 && isLineClear(verdict) && verdict.culprit !== 'operator'
    : claim.checking;
  // One line for both, so that the card keeps its height as the checks end.
  const caption = mayChange ? t('verdict.checking') : verdict && words.since(verdict);
  const advised = verdict ?? (claim.standing === 'unknown' ? NOTHING_KNOWN : null);
  const step = withStep && advised ? words.step(advised) : null;
  const { backendUp } = useConnection();
  const cutOff = !backendUp && verdict && !isInHome(verdict) && verdict.culprit !== 'none';
  const action = step?.action;
  const figures = verdict && verdict.culprit !== 'none' ? verdict.evidence : [];
  const evidence = detailed ? figures : figures.filter(({ grade }) => grade === 'poor').slice(0, 1);
  // One weak device must not hide another that fills the line.
  const others =
    verdict?.findings
      .slice(1)
      .filter(({ severity }) => detailed || (severity === 'fault' && isInHome(verdict))) ?? [];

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

      {claim.standing !== 'unknown' && (
        <PastContext value={verdict ? null : claim.atMs}>
          <View style={styles.chain}>
            <VerdictChain chain={claim.value.chain} culprit={claim.value.culprit} />
          </View>
        </PastContext>
      )}

      {evidence.length > 0 && (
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
          {cutOff && <OfflineHelp />}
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
