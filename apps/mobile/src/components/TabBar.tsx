import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTo } from '@/hooks/useAnimatedTo';
import { radius, TAB_BAR, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_ICONS = {
  modem: 'router',
  support: 'support-agent',
  more: 'apps',
} as const satisfies Record<string, IconName>;
const MARKER = 36;
const TOP = 9;

/** For expo-router's tabs: `<Tabs tabBar={(props) => <TabBar {...props} />}>`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [width, setWidth] = useState(0);
  const slot = width / state.routes.length;
  const translateX = Animated.multiply(useAnimatedTo(state.index), slot);

  return (
    <View
      role="navigation"
      style={[styles.dock, { bottom: Math.max(insets.bottom, TAB_BAR.margin) }]}
    >
      <View style={[styles.pill, { borderColor: dark ? colors.track : colors.cardBorder }]}>
        <BlurView intensity={40} tint={dark ? 'dark' : 'light'} style={styles.blur} />
        <View
          role="tablist"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={[styles.tabs, { backgroundColor: colors.tabBar }]}
        >
          {width > 0 && (
            <Animated.View
              style={[
                styles.marker,
                {
                  left: (slot - MARKER) / 2,
                  backgroundColor: colors.solid,
                  transform: [{ translateX }],
                },
              ]}
            />
          )}
          {state.routes.map((route, index) => {
            const name = route.name as keyof typeof TAB_ICONS;
            const active = index === state.index;
            const open = (): void => {
              const press = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (!active && !press.defaultPrevented) navigation.navigate(route.name, route.params);
            };
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={active}
                onPress={open}
                style={styles.tab}
              >
                <View style={styles.icon}>
                  <Icon
                    name={TAB_ICONS[name]}
                    size={24}
                    color={active ? colors.onSolid : colors.muted}
                  />
                </View>
                <Text variant="micro" muted={!active} maxFontSizeMultiplier={1.4}>
                  {t(`tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: TAB_BAR.margin,
    right: TAB_BAR.margin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '100%',
    maxWidth: TAB_BAR.maxWidth,
    height: TAB_BAR.height,
    borderWidth: 1,
    borderRadius: radius.pill,
    boxShadow: '0 8px 24px #00000026',
  },
  blur: { position: 'absolute', inset: 0, borderRadius: radius.pill, overflow: 'hidden' },
  tabs: { flex: 1, flexDirection: 'row', borderRadius: radius.pill },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: TOP },
  icon: { height: MARKER, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    top: TOP,
    width: MARKER,
    height: MARKER,
    borderRadius: radius.md,
  },
});
