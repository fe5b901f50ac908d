import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { BLOB_OPACITY, useTheme } from '@/theme';

/** The soft gradient behind every screen. */
export const Ground = memo(function Ground(): ReactElement {
  const { colors } = useTheme();
  // Screens under this one stay in the web page, so each needs its own gradient ids.
  const id = useId().replace(/\W/g, '');
  const blob = `url(#${id}blob)`;
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}wash`} x1="0" y1="0" x2="0.6" y2="1">
            {colors.ground.map((color, index) => (
              <Stop key={color} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={`${id}blob`}>
            <Stop offset={0} stopColor={colors.accent.fill} stopOpacity={BLOB_OPACITY} />
            <Stop offset={1} stopColor={colors.accent.fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id}wash)`} />
        <Ellipse cx={92} cy={6} rx={75} ry={32} fill={blob} />
        <Ellipse cx={0} cy={58} rx={70} ry={30} fill={blob} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
