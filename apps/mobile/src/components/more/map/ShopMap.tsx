import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useCardSurface } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TARGET } from '@/theme';
import { layOutMap, MAP_HEIGHT, type ShopMapProps } from './camera';
import { TILES } from '@/services/platform/bundled-tiles';

const PIN = 26;
const NAME_WIDTH = 120;
/** More names than this would cover one another. */
const MAX_NAMED = 12;

/** The bundled tiles drawn plainly, for Android and the web, where a map view would need a key. */
export function ShopMap({ towns, onChoose }: ShopMapProps): ReactElement {
  const { t } = useTranslation('more');
  const [width, setWidth] = useState(0);
  const map = width > 0 ? layOutMap(towns, width, MAP_HEIGHT) : null;

  return (
    <View
      role="group"
      aria-label={t('shops.map')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[useCardSurface(), styles.map]}
    >
      {map?.tiles
        .filter(({ name }) => name in TILES)
        .map(({ name, left, top }) => (
          <Image
            key={name}
            aria-hidden
            source={TILES[name]}
            style={{ position: 'absolute', left, top, width: map.tileSize, height: map.tileSize }}
          />
        ))}
      {map?.pins.map(({ city, shops, left, top }) => (
        <Touchable
          key={city}
          aria-label={t('shops.pin', { city, count: shops })}
          onPress={() => onChoose(city)}
          style={[styles.pin, { left: left - TARGET / 2, top: top - PIN }]}
        >
          <Icon name="place" size={PIN} tone="accent" />
          {towns.length <= MAX_NAMED && (
            <View style={styles.name}>
              <Text variant="micro" center allowFontScaling={false}>
                {city}
              </Text>
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Any wider, and a tablet would show where the tiles end.
  map: {
    width: '100%',
    maxWidth: 520,
    height: MAP_HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
  },
  pin: { position: 'absolute', width: TARGET, height: TARGET, alignItems: 'center' },
  name: { width: NAME_WIDTH, marginTop: -2, pointerEvents: 'none' },
});
