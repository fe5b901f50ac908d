import type { Finding } from '@modem/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGivenNames } from '@/hooks/devices/useGivenNames';
import { useVerdictWords } from '@/hooks/line/useVerdictWords';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface OtherFindingsProps {
  findings: Finding[];
  /** Also says what each means. */
  explained?: boolean;
}

/** What the verdict found besides its headline. */
export function OtherFindings({ findings, explained = false }: OtherFindingsProps): ReactNode {
  const words = useVerdictWords(useGivenNames());
  return findings.map((finding) => {
    const { title, detail } = words.finding(finding);
    const isFault = finding.severity === 'fault';
    return (
      <View key={finding.code} style={styles.finding}>
        <Icon name={isFault ? 'warning' : 'info'} size={20} tone={isFault ? 'warn' : 'accent'} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {(explained || finding.accepted) && (
            <Text variant="caption" muted>
              {detail}
            </Text>
          )}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', gap: 12, paddingLeft: 2 },
  words: { flex: 1, gap: 2 },
});
