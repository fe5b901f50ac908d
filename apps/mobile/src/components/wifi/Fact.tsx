import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space, type Tone } from '@/theme';

interface FactProps {
  label: string;
  value: string;
  /** For text that is copied by eye, where l, 1 and I must differ. */
  exact?: boolean;
  /** Said by screen readers in place of the value. */
  spoken?: string;
  note?: string;
  noteTone?: Tone;
  testID?: string;
  /** Controls, beside the value. */
  children?: ReactNode;
}

/** One setting: a small label over its value. */
export function Fact({
  label,
  value,
  exact,
  spoken,
  note,
  noteTone,
  testID,
  children,
}: FactProps): ReactElement {
  return (
    // A password's controls stay put as it is revealed; any other may move under its words.
    <View style={[styles.fact, !exact && styles.wraps]}>
      <View style={styles.words}>
        <Text variant="caption" muted>
          {label}
        </Text>
        <Text
          accessibilityLabel={spoken}
          role={spoken ? 'img' : undefined}
          testID={testID}
          style={[styles.value, exact && styles.exact]}
        >
          {value}
        </Text>
        {!!note && (
          <Text variant="caption" muted tone={noteTone}>
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Facts side by side, which stack when they need the room. */
export function FactRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  fact: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  wraps: { flexWrap: 'wrap' },
  words: { flexGrow: 1, flexShrink: 1, gap: 1 },
  value: { fontSize: 17, lineHeight: 23, fontWeight: '500' },
  exact: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
});
