import { warningOf, type Verdict } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAcceptWarning } from '@/hooks/line/useAcceptWarning';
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

/** The one thing to do about a verdict, or the choice to live with it. */
export function VerdictStep({ claim }: VerdictStepProps): ReactNode {
  const { t } = useTranslation('line');
  const { accept } = useAcceptWarning();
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
  const warning = backendUp && warningOf(verdict?.findings[0]);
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
          {warning && (
            <Button
              label={t('accepted.accept')}
              variant="ghost"
              compact
              busy={accept.isPending}
              onPress={() => accept.mutate(warning)}
            />
          )}
        </ButtonRow>
      )}
      {cutOff && <OfflineHelp />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.sm, paddingTop: space.gap, borderTopWidth: 1 },
});
