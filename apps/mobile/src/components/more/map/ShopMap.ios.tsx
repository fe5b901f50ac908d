import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';
import { useCardSurface } from '@/components/Card';
import { highest, lowest } from '@/components/charts/geometry';
import { Skeleton } from '@/components/Skeleton';
import { unpackTiles } from '@/services/platform/map-tiles';
import { useTheme } from '@/theme';
import { MAP_HEIGHT, MAX_ZOOM, type ShopMapProps, type Town } from './camera';

/** In degrees: any closer, and the tiles show no coast or border to go by. */
const SMALLEST_SPAN = 4;

function regionOf(towns: Town[]): Region {
  const cover = (values: number[]): [number, number] => [
    (lowest(values) + highest(values)) / 2,
    Math.max(SMALLEST_SPAN, 1.3 * (highest(values) - lowest(values))),
  ];
  const [latitude, latitudeDelta] = cover(towns.map((town) => town.latitude));
  const [longitude, longitudeDelta] = cover(towns.map((town) => town.longitude));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function ShopMap({ towns, onChoose }: ShopMapProps): ReactElement {
  const { t } = useTranslation('more');
  const { colors } = useTheme();
  const surface = useCardSurface();
  const tiles = useQuery({
    queryKey: ['map-tiles'],
    queryFn: unpackTiles,
    staleTime: Infinity,
    networkMode: 'always',
  });
  if (tiles.isPending) return <Skeleton height={MAP_HEIGHT} />;

  return (
    <View aria-label={t('shops.map')} style={[surface, { overflow: 'hidden' }]}>
      <MapView
        region={regionOf(towns)}
        rotateEnabled={false}
        pitchEnabled={false}
        style={{ height: MAP_HEIGHT }}
      >
        {tiles.data && (
          <UrlTile urlTemplate={tiles.data} maximumNativeZ={MAX_ZOOM} shouldReplaceMapContent />
        )}
        {towns.map(({ city, shops, latitude, longitude }) => (
          <Marker
            key={city}
            coordinate={{ latitude, longitude }}
            title={t('shops.pin', { city, count: shops })}
            pinColor={colors.solid}
            onPress={() => onChoose(city)}
          />
        ))}
      </MapView>
    </View>
  );
}
