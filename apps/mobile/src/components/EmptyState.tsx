import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { type Action, Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile round icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <Text variant="lead" center role="heading" aria-level={2}>
          {title}
        </Text>
        {!!message && (
          <Text muted center>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  words: { width: '100%', maxWidth: 360, gap: space.sm },
});
