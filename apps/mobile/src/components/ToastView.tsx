import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedTo } from '@/hooks/useAnimatedTo';
import { dismissToast, type Toast, useToasts } from '@/stores/toast.store';
import { radius, space, useTheme } from '@/theme';
import { Button } from './Button';
import { Icon, TONE_ICONS } from './Icon';
import { Text } from './Text';

const showForMs = ({ message, action }: Toast): number =>
  (action ? 6000 : 2000) + 45 * message.length;

export function ToastView(): ReactElement {
  const { top } = useSafeAreaInsets();
  const current = useToasts(({ queue }) => queue[0]);
  return (
    <View role="status" style={[styles.host, { top: top + space.sm }]}>
      {current && <ShownToast key={current.message} toast={current} />}
    </View>
  );
}

function ShownToast({ toast }: { toast: Toast }): ReactElement {
  const { colors } = useTheme();
  const translateY = useAnimatedTo(0, -80);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(toast), showForMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      style={[
        styles.toast,
        !toast.action && styles.untouchable,
        { backgroundColor: colors.surface, borderColor: colors.track, transform: [{ translateY }] },
      ]}
    >
      <Icon name={TONE_ICONS[toast.tone]} tone={toast.tone} size={20} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Button
          compact
          variant="secondary"
          label={toast.action.label}
          onPress={() => {
            dismissToast(toast);
            toast.action?.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: '0 8px 24px #00000033',
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1 },
});
