import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Step {
  label: string;
  detail?: string;
  state: 'done' | 'active' | 'pending' | 'failed';
}

const MARKS = {
  done: { name: 'check-circle', tone: 'good' },
  pending: { name: 'radio-button-unchecked' },
  failed: { name: 'error', tone: 'bad' },
} as const;

/** Staged progress, or a timeline. */
export function Steps({ steps }: { steps: readonly Step[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="list" aria-live="polite">
      {steps.map(({ label, detail, state }, index) => {
        const last = index === steps.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View accessible role="img" aria-label={t(`step.${state}`)} style={styles.mark}>
                {state === 'active' ? (
                  <ActivityIndicator aria-hidden color={colors.accent.fill} />
                ) : (
                  <Icon {...MARKS[state]} />
                )}
              </View>
              {!last && (
                <View
                  style={[
                    styles.line,
                    { backgroundColor: state === 'done' ? colors.good.fill : colors.track },
                  ]}
                />
              )}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <Text variant={state === 'pending' ? 'body' : 'label'} muted={state === 'pending'}>
                {label}
              </Text>
              {!!detail && (
                <Text variant="caption" muted>
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.gap },
  rail: { alignItems: 'center' },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
  words: { flex: 1, gap: 2, paddingTop: 2 },
  spaced: { paddingBottom: 20 },
});
