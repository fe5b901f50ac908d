import type { BlindSpot, Verdict } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import { isLineClear, useVerdictWords } from '@/hooks/line/useVerdictWords';
import { liveValue, type Claim } from '@/services/line/claims';
import { space } from '@/theme';
import { Icon, TONE_ICONS } from '../Icon';
import { Text } from '../Text';

export interface VerdictProps {
  claim: Claim<Verdict>;
  /** The checks that are still under way. */
  awaited?: BlindSpot[];
}

export function VerdictSentence({
  claim,
  awaited = [],
  variant,
}: VerdictProps & { variant: 'lead' | 'heading' }): ReactElement {
  const { t } = useTranslation('line');
  const words = useVerdictWords(useGivenNames());
  const { tone, title, detail } = words.headline(claim, awaited);
  const verdict = liveValue(claim);
  const mayChange = verdict
    ? awaited.length > 0 && isLineClear(verdict) && verdict.culprit !== 'operator'
    : claim.checking;
  // One line for both, so that the card keeps its height as the checks end.
  const caption = mayChange ? t('verdict.checking') : verdict && words.since(verdict);

  return (
    <View aria-live="polite" style={styles.sentence}>
      <Icon name={TONE_ICONS[tone]} size={24} tone={tone} />
      <View style={styles.words}>
        <Text variant={variant} role="heading" aria-level={2}>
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
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: space.xs },
});
