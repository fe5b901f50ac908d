import { clamp, type Shop } from '@modem/core';
import { operator } from '@/config';

export interface Town extends Pick<Shop, 'city' | 'latitude' | 'longitude'> {
  shops: number;
}

export interface ShopMapProps {
  towns: Town[];
  onChoose: (city: string) => void;
}

export const MAP_HEIGHT = 300;
const TILE_POINTS = 256;
const MIN_ZOOM = Math.min(...operator.map.zooms);
export const MAX_ZOOM = Math.max(...operator.map.zooms);
/** Keeps a pin and its name inside the frame. */
export const MAP_MARGIN = 40;

/** One pin a town, since the tiles show no streets. */
export function townsOf(shops: Shop[]): Town[] {
  const towns = new Map<string, Town>();
  for (const { city, latitude, longitude } of shops) {
    const town = towns.get(city) ?? { city, latitude, longitude, shops: 0 };
    towns.set(city, { ...town, shops: town.shops + 1 });
  }
  return [...towns.values()];
}

/** Web Mercator, with the world from 0 to 1 each way. */
function project({ latitude, longitude }: Town): { x: number; y: number } {
  const y = Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI);
  return { x: longitude / 360 + 0.5, y: 0.5 - y };
}

interface Placed {
  left: number;
  top: number;
}

export interface MapLayout {
  tileSize: number;
  tiles: (Placed & { name: string })[];
  pins: (Placed & Town)[];
}

/** Fits the towns into a frame, and says where each tile and pin goes. */
export function layOutMap(towns: Town[], width: number, height: number): MapLayout {
  const points = towns.map(project);
  const extent = (axis: 'x' | 'y'): { middle: number; span: number } => {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, span: max - min };
  };
  const [across, down] = [extent('x'), extent('y')];
  const fit = Math.min(
    (width - 2 * MAP_MARGIN) / across.span,
    (height - 2 * MAP_MARGIN) / down.span,
  );
  const wanted = clamp(Math.log2(fit / TILE_POINTS), MIN_ZOOM, MAX_ZOOM);
  const zoom = Math.round(wanted);
  // Whole points, so that no seam shows between tiles.
  const tileSize = Math.floor(TILE_POINTS * 2 ** (wanted - zoom));
  const world = tileSize * 2 ** zoom;
  const left = Math.round(across.middle * world - width / 2);
  const top = Math.round(down.middle * world - height / 2);

  const tiles: MapLayout['tiles'] = [];
  for (let x = Math.floor(left / tileSize); x * tileSize < left + width; x++) {
    for (let y = Math.floor(top / tileSize); y * tileSize < top + height; y++) {
      tiles.push({ name: `${zoom}_${x}_${y}`, left: x * tileSize - left, top: y * tileSize - top });
    }
  }
  const pins = towns.map((town, index) => ({
    ...town,
    left: points[index]!.x * world - left,
    top: points[index]!.y * world - top,
  }));
  return { tileSize, tiles, pins };
}
