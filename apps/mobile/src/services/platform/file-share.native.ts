import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type FileType } from './file-types';

/** Phones draw a view at their own density, which is sharp enough to print. */
export const IMAGE_SIZE: { width: number; height: number } | undefined = undefined;

/** Opens the share sheet with a file. */
export async function shareFile(
  type: FileType,
  base64: string,
  name: string,
  title: string,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: title });
}

/** Not done right after sharing: on Android the other app may still be reading the file. */
export function forgetFile(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
