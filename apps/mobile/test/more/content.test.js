import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { GuideVideo } from '@/components/more/GuideVideo';
import { layOutMap, MAP_MARGIN, townsOf } from '@/components/more/map/camera';
import { ShopMap } from '@/components/more/map/ShopMap';
import { renderScreen } from '../support/render';

jest.mock('@/services/platform/bundled-tiles', () => ({ TILES: { '5_17_11': 1 } }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app/tile.png' }) }),
  },
}));

const mockCopied = [];
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    copy = async ({ uri }) => mockCopied.push(uri);
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const rome = { city: 'Roma', latitude: 41.9, longitude: 12.5 };
const turin = { city: 'Torino', latitude: 45.07, longitude: 7.68 };
const towns = townsOf([rome, turin, rome]);

test('a lone town sits in the middle of the map, over its tile', () => {
  const { pins, tiles } = layOutMap([rome], 300, 300);
  expect([Math.round(pins[0].left), Math.round(pins[0].top)]).toEqual([150, 150]);
  expect(tiles.map(({ name }) => name)).toContain('6_34_23');
});

test('every pin stays inside a narrow map', () => {
  const places = layOutMap(towns, 288, 300).pins.flatMap(({ left, top }) => [left, top]);
  expect(Math.min(...places)).toBeGreaterThanOrEqual(MAP_MARGIN - 1);
  expect(Math.max(...places)).toBeLessThanOrEqual(300 - MAP_MARGIN + 1);
});

test('the map is drawn from the bundled tiles, and a pin chooses its town', async () => {
  const onChoose = jest.fn();
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  renderScreen(
    <QueryClientProvider client={client}>
      <ShopMap towns={towns} onChoose={onChoose} />
    </QueryClientProvider>,
  );
  const map = await screen.findByLabelText('Map of the shops');
  if (Platform.OS === 'ios') {
    expect(map.findByType('UrlTile').props.urlTemplate).toBe(
      'file:///cache/map-tiles/{z}_{x}_{y}.png',
    );
    expect(mockCopied).toEqual(['file:///cache/map-tiles/5_17_11.png']);
    fireEvent.press(map.findByProps({ title: 'Roma: 2 shops' }));
  } else {
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 200 } } });
    expect(map.findAllByType('Image')).toHaveLength(1);
    fireEvent.press(screen.getByRole('button', { name: 'Roma: 2 shops' }));
  }
  expect(onChoose).toHaveBeenCalledWith('Roma');
});

test('a video that cannot be played says so', () => {
  const video = 'https://operator.example/remote.mp4';
  useVideoPlayer.mockReturnValue({
    status: 'error',
    addListener: () => ({ remove() {} }),
    pause() {},
  });
  renderScreen(<GuideVideo video={video} title="Remote" />);
  expect(useVideoPlayer).toHaveBeenCalledWith(video);
  expect(screen.getByText(/cannot be played/)).toBeOnTheScreen();
});
