import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { TONE_ICONS, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface ConclusionProps {
  tone: Tone;
  icon?: IconName;
  headline: string;
  detail?: string;
}

/** The sentence that a test leads with. */
export function Conclusion({ tone, icon, headline, detail }: ConclusionProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.conclusion}>
      <View style={styles.lead}>
        <IconTile icon={icon ?? TONE_ICONS[tone]} tone={tone} round />
        <Text variant="heading" style={styles.headline}>
          {headline}
        </Text>
      </View>
      {!!detail && <Text muted>{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  conclusion: { gap: space.sm },
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  headline: { flex: 1 },
});
