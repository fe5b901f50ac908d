import { type Href, router, useSegments } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TARGET } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** False on a tab's first screen, which gets a large title instead. */
  back?: boolean;
  actions?: ReactNode;
}

const MAX_TEXT_SCALE = 1.5;
/** A long word of a title. With less room, the actions go on a row of their own. */
const WORD_WIDTH = 105;

export function ScreenHeader({
  title,
  subtitle,
  back = true,
  actions,
}: ScreenHeaderProps): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  return (
    <View style={styles.header}>
      {back && <BackButton />}
      <View style={[styles.titles, { flexBasis: WORD_WIDTH * scale }]}>
        <Text
          variant={back ? 'lead' : 'title'}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" muted maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const tab = useSegments().find((segment) => !segment.startsWith('(')) ?? '';
  // A link or a notification can open a screen with nothing under it.
  const goBack = (): void =>
    router.canGoBack() ? router.back() : router.replace(`/${tab}` as Href);
  return <IconButton icon="arrow-back" label={t('back')} onPress={goBack} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET + 2 * space.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
  },
  titles: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
