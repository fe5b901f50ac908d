import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInHome } from '@/hooks/line/useVerdictWords';
import { liveValue } from '@/services/line/claims';
import { Card } from '../Card';
import { GradedFigure } from './GradedFigure';
import { OtherFindings } from './OtherFindings';
import { VerdictChain } from './VerdictChain';
import { VerdictSentence, type VerdictProps } from './VerdictSentence';
import { VerdictStep } from './VerdictStep';

interface VerdictCardProps extends VerdictProps {
  /** False on a screen that offers steps of its own. */
  withStep?: boolean;
}

/** The answer to "is it my line or my Wi-Fi?", with its worst figure and one thing to do. */
export function VerdictCard({ claim, awaited, withStep = true }: VerdictCardProps): ReactElement {
  const verdict = liveValue(claim);
  const worst =
    verdict?.culprit !== 'none' && verdict?.evidence.find(({ grade }) => grade === 'poor');
  // One weak device must not hide another that fills the line.
  const others = verdict && isInHome(verdict) ? verdict.findings.slice(1) : [];

  return (
    <Card testID="verdict">
      <VerdictSentence claim={claim} awaited={awaited} variant="lead" />
      <VerdictChain claim={claim} />
      {worst && (
        <View style={styles.evidence}>
          <GradedFigure figure={worst} />
        </View>
      )}
      {withStep && <VerdictStep claim={claim} />}
      <OtherFindings findings={others.filter(({ severity }) => severity === 'fault')} />
    </Card>
  );
}

const styles = StyleSheet.create({ evidence: { marginVertical: -10 } });
