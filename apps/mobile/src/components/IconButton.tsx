import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TARGET, type Tone, useTheme } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
  /** No disc behind the icon. */
  plain?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  tone,
  plain,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !plain && { backgroundColor: colors.card }]}
    >
      <Icon name={icon} color={tone ? colors[tone].ink : plain ? colors.muted : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
