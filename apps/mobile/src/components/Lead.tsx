import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

/** The sentence that a screen or card opens with, and the line that explains it. */
export function Lead({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="lead">{title}</Text>
      {!!detail && <Text muted>{detail}</Text>}
    </View>
  );
}
