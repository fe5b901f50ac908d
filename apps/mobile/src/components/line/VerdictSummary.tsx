import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { liveValue } from '@/services/line/claims';
import { space } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { GradedFigure } from './GradedFigure';
import { OtherFindings } from './OtherFindings';
import { VerdictSentence, type VerdictProps } from './VerdictSentence';
import { VerdictStep } from './VerdictStep';

/** The verdict in brief, with the lesser findings that Home leaves out. Its evidence is on tap. */
export function VerdictSummary({ claim, awaited }: VerdictProps): ReactElement {
  const { t } = useTranslation('line');
  const [open, setOpen] = useState(false);
  const findings = liveValue(claim)?.findings ?? [];
  const [first, ...others] = findings;

  return (
    <Card testID="verdict">
      <VerdictSentence claim={claim} awaited={awaited} variant="heading" />
      {open && !!first?.evidence.length && (
        <View style={styles.close}>
          {first.evidence.map((figure) => (
            <GradedFigure key={figure.id} figure={figure} />
          ))}
        </View>
      )}
      {(open || !first) && <VerdictStep claim={claim} />}
      <OtherFindings findings={others} explained={open} />
      {first && (
        <View style={styles.close}>
          <Button
            label={t(open ? 'verdict.less' : 'verdict.more')}
            icon={open ? 'expand-less' : 'expand-more'}
            variant="ghost"
            compact
            onPress={() => setOpen(!open)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ close: { marginVertical: -space.sm } });
