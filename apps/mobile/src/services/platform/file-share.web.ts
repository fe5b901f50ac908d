import { FILE_TYPES, type FileType } from './file-types';

export const IMAGE_SIZE = { width: 1024, height: 1024 };

/** A browser downloads the file. */
export async function shareFile(type: FileType, base64: string, name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:${FILE_TYPES[type].mimeType};base64,${base64}`;
  link.download = name;
  link.click();
}

export function forgetFile(): void {}
