import { MAX_UPLOAD_BYTES, randomUploadBytes } from '@modem/core';
import { getRandomValues } from 'expo-crypto';

/** A browser copies an array for each request, on the page's thread. A blob's slices it does not. */
export function createUploadBodies(): (length: number) => BodyInit {
  const blob = new Blob([randomUploadBytes(getRandomValues)(MAX_UPLOAD_BYTES)]);
  return (length) => blob.slice(0, length);
}
