import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, space, TAB_BAR, useTheme } from '@/theme';
import { Ground } from './Ground';
import { FormScrollView } from './keyboard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  onRefresh?: () => Promise<unknown>;
  /** False when the content scrolls itself: give that list `useListInsets()`. */
  scroll?: boolean;
  /** False stops scrolling while a gesture draws or drags. */
  scrollEnabled?: boolean;
  /** False outside the tabs. */
  tabBar?: boolean;
  children?: ReactNode;
}

/** The padding that keeps scrolling content clear of the edges and the tab bar. */
export function useListInsets(
  tabBar = true,
): Record<'paddingTop' | 'paddingHorizontal' | 'paddingBottom', number> {
  const { bottom } = useSafeAreaInsets();
  const covered = tabBar ? TAB_BAR.height + Math.max(bottom, TAB_BAR.margin) : bottom;
  return { paddingTop: space.xs, paddingHorizontal: space.md, paddingBottom: covered + space.md };
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  onRefresh,
  scroll = true,
  scrollEnabled,
  tabBar,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insets = useListInsets(tabBar);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    const stop = (): void => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(stop, stop);
  }

  return (
    <View style={styles.fill}>
      <Ground />
      <View
        role="main"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {title !== undefined && (
          <View style={column}>
            <ScreenHeader title={title} subtitle={subtitle} back={back} actions={actions} />
          </View>
        )}
        {scroll ? (
          <FormScrollView
            tabIndex={0}
            scrollEnabled={scrollEnabled}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, insets]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={refresh}
                  tintColor={colors.muted}
                  colors={[colors.solid]}
                />
              )
            }
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
      </View>
    </View>
  );
}

const column: ViewStyle = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md },
});
