import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { TILES } from './bundled-tiles';

/** Copies the bundled tiles to one folder, as MapKit needs, and gives their URL template. */
export async function unpackTiles(): Promise<string> {
  const folder = new Directory(Paths.cache, 'map-tiles');
  folder.create({ idempotent: true });
  await Promise.all(
    Object.entries(TILES).map(async ([name, image]) => {
      const { localUri } = await Asset.fromModule(image).downloadAsync();
      await new File(localUri!).copy(new File(folder, `${name}.png`), { overwrite: true });
    }),
  );
  return `${folder.uri.replace(/\/$/, '')}/{z}_{x}_{y}.png`;
}
