import type * as Phone from './file-share.native';
import { FILE_TYPES } from './file-types';

export const IMAGE_SIZE = { width: 1024, height: 1024 };

/** A browser downloads the file. */
export const shareFile: typeof Phone.shareFile = async (type, base64, name) => {
  const link = document.createElement('a');
  link.href = `data:${FILE_TYPES[type].mimeType};base64,${base64}`;
  link.download = name;
  link.click();
};

export const forgetFile: typeof Phone.forgetFile = () => undefined;
