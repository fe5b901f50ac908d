import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedTo } from '@/hooks/useAnimatedTo';
import { confirmDiscard } from '@/stores/confirm.store';
import { CONTENT_WIDTH, radius, space, useTheme } from '@/theme';
import { OutsideGroup } from './Group';
import { IconButton } from './IconButton';
import { AboveKeyboard } from './keyboard';
import { Layer } from './Layer';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  dirty,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedTo(0, 120);

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Layer label={title} onRequestClose={close}>
      <AboveKeyboard
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <Text variant="lead" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton plain icon="close" label={t('close')} onPress={close} />
          </View>
          <OutsideGroup>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.content}>{footer}</View>}
          </OutsideGroup>
        </Animated.View>
      </AboveKeyboard>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
