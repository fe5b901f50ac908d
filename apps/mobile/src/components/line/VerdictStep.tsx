import type { Verdict } from '@modem/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInHome, useVerdictWords } from '@/hooks/line/useVerdictWords';
import { useConnection } from '@/hooks/modem/useConnection';
import { liveValue, type Claim } from '@/services/line/claims';
import { space, useTheme } from '@/theme';
import { openInTab } from '@/utils/open-in-tab';
import { Button, ButtonRow } from '../Button';
import { OfflineHelp } from '../support/OfflineHelp';
import { Text } from '../Text';

const NOTHING_KNOWN: Pick<Verdict, 'nextStep' | 'findings'> = {
  nextStep: 'join-wifi',
  findings: [],
};

interface VerdictStepProps {
  claim: Claim<Verdict>;
}

/** The one thing to do about a verdict. */
export function VerdictStep({ claim }: VerdictStepProps): ReactNode {
  const { colors } = useTheme();
  const words = useVerdictWords();
  const { backendUp } = useConnection();
  const verdict = liveValue(claim);
  const advised = verdict ?? (claim.standing === 'unknown' ? NOTHING_KNOWN : null);
  const step = advised && words.step(advised);
  const mayBeDown = verdict ? !isInHome(verdict) && verdict.culprit !== 'none' : !claim.checking;
  const cutOff = !backendUp && mayBeDown;
  if (!step && !cutOff) return null;

  const action = step?.action;
  return (
    <View style={[styles.step, { borderColor: colors.divider }]}>
      {step && <Text>{step.advice}</Text>}
      {action && (
        <ButtonRow>
          <Button
            label={action.label}
            variant="secondary"
            compact
            onPress={() => openInTab(action.href)}
          />
        </ButtonRow>
      )}
      {cutOff && <OfflineHelp />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.sm, paddingTop: space.gap, borderTopWidth: 1 },
});
